const RETRY_MS = 15_000;

let holding;

/** Resolves when this attempt at installing has ended, either way. */
function untilSettled(worker) {
  return new Promise((resolve) => {
    const check = () => ['activated', 'redundant'].includes(worker.state) && resolve();
    worker.addEventListener('statechange', check);
    check();
  });
}

async function tryToInstall() {
  try {
    const registration = await navigator.serviceWorker.register('/sw.js');
    const { active, installing, waiting } = registration;
    if (!active) await untilSettled(installing ?? waiting);
    return Boolean(registration.active);
  } catch (error) {
    // A TypeError is a failed download, which is worth another try.
    if (error instanceof TypeError) return false;
    throw error;
  }
}

async function install() {
  // The development server has no worker, and some private windows allow none.
  if (__DEV__ || !('serviceWorker' in navigator)) return false;
  while (!(await tryToInstall())) await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  return true;
}

/**
 * Stores the whole web app in this browser, so that it opens without signal, and keeps trying if
 * the signal goes meanwhile. Resolves to true once it is held, or false where it cannot be.
 */
export const holdAppOffline = () => (holding ??= install());
