import { PUBLIC } from '../auth/access.js';
import { needsSetup } from '../users/accounts.js';

export default async function healthRoutes(app) {
  app.get('/health', PUBLIC, async () => ({
    ok: true,
    time: app.now(),
    service: 'bmf',
    timeZone: app.settings.timeZone,
    sentryDsn: app.settings.sentryDsn ?? null,
    needsSetup: await needsSetup(app.db),
  }));
}
