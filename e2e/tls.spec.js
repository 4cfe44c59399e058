import { createHash, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expectInOffice, expectSynced, logSeal, openPlanAs } from './support/entry.js';
import {
  expect,
  launchOptions,
  makeCertificate,
  signIn,
  startServer,
  test,
  untilHeldOffline,
} from './support/index.js';

/** A flag that has Chromium trust this one certificate, and check every other as usual. */
async function trusting(certificateFile) {
  const { publicKey } = new X509Certificate(await readFile(certificateFile));
  const hash = createHash('sha256').update(publicKey.export({ type: 'spki', format: 'der' }));
  return `--ignore-certificate-errors-spki-list=${hash.digest('base64')}`;
}

// The browsers use only the TLS server. The test sets up and reads through the plain one beside it.
const overTls = test.extend({
  secure: async ({ playwright, server }, use) => {
    const tls = await makeCertificate(server.dataDir);
    const { url, stop } = await startServer({ env: { ...tls, DATA_DIR: server.dataDir } });
    const args = [...launchOptions.args, await trusting(tls.TLS_CERT)];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    await use(async () => (await browser.newContext({ baseURL: url })).newPage());
    await browser.close();
    await stop();
  },
});

overTls('Acceptance check 6: offline work, over TLS', async ({ secure, firm, site }) => {
  const page = await secure();
  const reply = await page.goto('/');
  expect((await reply.securityDetails()).protocol).toBe('TLS 1.3');
  expect(reply.headers()['strict-transport-security']).toBe('max-age=31536000');

  await openPlanAs(page, site);
  await untilHeldOffline(page);
  await page.context().setOffline(true);
  const label = await logSeal(page);
  await page.reload();
  await expect(page.getByTestId('sync-badge').last()).toContainText('2 pending');
  await expectInOffice(firm, site, (entry) => entry.status, []);

  await page.context().setOffline(false);
  await expectSynced(page, { timeout: 60_000 });
  await expectInOffice(firm, site, (entry) => entry.status, ['finished']);
  const office = await secure();
  await signIn(office, firm.planner, `/projects/${site.project.id}/logbook`);
  await expect(office.getByText(label)).toBeVisible();
});
