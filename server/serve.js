import { createApp } from './app.js';
import { ownUrl, refusePlainHttp } from './settings.js';
import { openStore } from './store.js';
import { requireTls } from './web/requireTls.js';
import { webApp } from './web/webApp.js';

// Longer than the slowest honest request, a plan's render, goes without a byte.
const SILENT_CONNECTION_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 60_000;
const IDLE_CHECK_MS = 50;

async function finishRequests(app) {
  // Node closes only the connections that are idle at the start, and keeps the rest alive.
  const idle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  // An upload that is cut off was never acknowledged, so its tablet sends it again.
  const overdue = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(overdue);
}

/** Starts the API and the web app. `close` finishes the requests in flight first. */
export async function serve(givenSettings) {
  refusePlainHttp(givenSettings);
  const settings = { ...givenSettings };
  const { db, files } = await openStore(settings);
  const app = await createApp({
    db,
    files,
    settings,
    fastifyOptions: {
      https: settings.tls,
      connectionTimeout: SILENT_CONNECTION_MS,
      logger: { level: 'warn' },
    },
  });
  async function close() {
    await finishRequests(app);
    await db.destroy();
  }

  try {
    if (settings.tls || settings.trustProxy) requireTls(app);
    app.register(webApp);
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await close();
    throw error;
  }
  // With PORT=0 the port is known only now.
  const url = ownUrl({ ...settings, port: app.server.address().port });
  settings.publicUrl ??= url;
  return { app, settings, url, close };
}
