import { appendFile, cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { filesIn } from '../scripts/build/filesIn.js';
import { writeServiceWorker } from '../scripts/build/serviceWorker.js';
import { startApp } from '../server/test/support/index.js';
import { WEB_BUILD, webApp } from '../server/web/webApp.js';
import { expectInOffice, expectSynced, logSeal, openPlanAs } from './support/entry.js';
import {
  expect,
  removeFolder,
  scratchFolder,
  SETUP_TOKEN,
  test as base,
  untilHeldOffline,
} from './support/index.js';

// The real server, on a copy of the build that the test can change.
const test = base.extend({
  server: async ({}, use) => {
    const root = await scratchFolder();
    await cp(WEB_BUILD, root, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const { app, close } = await startApp({
      settings: { setupToken: SETUP_TOKEN },
      fastifyOptions: { forceCloseConnections: true },
      prepare: (unready) => unready.register(webApp, { root }),
    });
    await use({ root, url: await app.listen({ host: '127.0.0.1', port: 0 }) });
    await close();
    await removeFolder(root);
  },
});

async function releaseNewBuild(root, { without }) {
  const gone = filesIn(root).find((file) => file.includes(without));
  await Promise.all([gone, path.join(root, 'sw.js')].map((file) => rm(file)));
  await appendFile(path.join(root, 'index.html'), '<template id="new-build"></template>');
  await writeServiceWorker(root);
}

test('an update breaks no open tab, and the new build sends the old queue', async ({
  page,
  context,
  server,
  firm,
  site,
}) => {
  await openPlanAs(page, site);
  await untilHeldOffline(page);
  await context.route('**/api/**', (route) => route.abort());
  const label = await logSeal(page);

  await releaseNewBuild(server.root, { without: 'LogbookScreen' });
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const waiting = async () => (await navigator.serviceWorker.ready).waiting?.state;
  await expect.poll(() => page.evaluate(waiting)).toBe('installed');

  // The server no longer has this screen's code.
  await page.goto(`/projects/${site.project.id}/logbook`);
  await expect(page.getByText(label)).toBeVisible();
  await expect(page.locator('#new-build')).toHaveCount(0);

  await expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(1000);
    await page.goto('/');
    expect(await page.locator('#new-build').count()).toBe(1);
  }).toPass();
  await expect(page.getByTestId('sync-badge').last()).toContainText('2 pending');

  await context.unrouteAll();
  await page.reload();
  await expectSynced(page, { timeout: 60_000 });
  await expectInOffice(firm, site, (entry) => entry.status, ['finished']);
});
