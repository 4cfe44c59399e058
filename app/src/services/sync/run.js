/**
 * The tasks, timers and requests of one stretch of syncing, so that all end together.
 * A task's failure goes to `onError`, unless the run has been stopped.
 */
export function createRun({ clock, onError }) {
  const controller = new AbortController();
  const { signal } = controller;
  const tasks = new Set();
  const timers = new Set();

  function task(work) {
    const promise = Promise.resolve()
      .then(() => (signal.aborted ? undefined : work()))
      .catch((error) => {
        if (!signal.aborted) onError(error);
      })
      .finally(() => tasks.delete(promise));
    tasks.add(promise);
    return promise;
  }

  /** Runs `work` one at a time. Calls that come during a pass share the one after it. */
  function repeatable(work) {
    let current = null;
    let next = null;
    const begin = () => {
      next = null;
      current = task(work).finally(() => {
        current = null;
      });
      return current;
    };
    return () => next ?? (current ? (next = task(() => current).then(begin)) : begin());
  }

  function timer(callback) {
    let handle;
    const cancel = () => clock.clearTimeout(handle);
    timers.add(cancel);
    return {
      cancel,
      after(delayMs) {
        cancel();
        if (!signal.aborted) handle = clock.setTimeout(callback, delayMs);
      },
    };
  }

  return {
    signal,
    task,
    repeatable,
    timer,

    /** Resolves once nothing is under way. Timers may be waiting. */
    async idle() {
      while (tasks.size > 0) await Promise.all(tasks);
    },

    stop() {
      controller.abort();
      for (const cancel of timers) cancel();
    },
  };
}
