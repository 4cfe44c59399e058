import { createApp } from './app.js';
import { diskFiles } from './files/diskFiles.js';
import { ownUrl, refusePlainHttp } from './settings.js';
import { openStore } from './store.js';
import { secureReplies } from './web/secureReplies.js';
import { serveWebApp } from './web/serveWebApp.js';

/** Starts the API and the web app. `close` finishes the requests in flight first. */
export async function serve(givenSettings) {
  refusePlainHttp(givenSettings);
  const settings = { ...givenSettings };
  const { db, filesDir } = await openStore(settings);
  const app = await createApp({
    db,
    files: await diskFiles(filesDir),
    settings,
    fastifyOptions: { https: settings.tls },
  });
  async function close() {
    await app.close();
    await db.destroy();
  }

  try {
    await secureReplies(app, settings);
    await serveWebApp(app);
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await close();
    throw error;
  }
  // With PORT=0 the port is known only now.
  const url = ownUrl({ ...settings, port: app.server.address().port });
  settings.publicUrl ??= url;
  return { app, db, settings, url, close };
}
