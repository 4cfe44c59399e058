import { scrubEvent } from './scrubEvent';

let started = null;
let currentDsn = null;
let currentUser = null;

function tag(sentry) {
  sentry.setUser(currentUser && { id: currentUser.id });
  sentry.setTag('role', currentUser?.role);
}

async function load(dsn) {
  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // Breadcrumbs hold addresses, console output and whatever was tapped.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    // A native crash is reported without passing `beforeSend`, so nothing is gathered for it.
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
  tag(sentry);
  return sentry;
}

/** Sends unhandled errors to `dsn` from now on. Without one, Sentry's code is never loaded. */
export async function startCrashReports({ dsn }) {
  if (!dsn || dsn === currentDsn) return;
  currentDsn = dsn;
  started = load(dsn).catch((error) => {
    // The app works on without reports, and the next call tries again.
    console.warn('Crash reports could not start', error);
    currentDsn = null;
    return null;
  });
  await started;
}

export async function tagCrashReports(user) {
  currentUser = user;
  const sentry = await started;
  if (sentry) tag(sentry);
}

/** Reports an error that was caught, such as by the crash screen. */
export async function reportCrash(error) {
  (await started)?.captureException(error);
}
