/** Resolves on Ctrl+C or SIGTERM. Later signals are ignored, since npm passes each on again. */
export const untilStopped = () =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
