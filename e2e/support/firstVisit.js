import { once } from 'node:events';
import net from 'node:net';
import { signIn } from './page.js';

/** A loopback relay in front of `origin` that counts every byte on the wire, both ways. */
async function countingRelay(origin) {
  const { hostname, port } = new URL(origin);
  const sockets = [];
  const relay = net.createServer((browser) => {
    const server = net.connect(port, hostname);
    sockets.push(browser, server);
    browser.pipe(server).pipe(browser);
    browser.on('error', () => server.destroy());
    server.on('error', () => browser.destroy());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    bytes: () => sockets.reduce((sum, socket) => sum + socket.bytesRead, 0),
    close() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

/**
 * A client's first visit in an empty browser: sign-in, the dashboard and a building's logbook.
 * Gives the `wireBytes` in all, and the `files` fetched as `{ path, bytes, body }`.
 */
export async function firstVisit({ page, server, firm }) {
  const site = await firm.addSite();
  await firm.addMaintenanceItem(site.building);
  const entry = await firm.addEntry(site, { status: 'finished' });
  const client = await firm.addUser({ role: 'client', organisationId: site.organisation.id });

  const relay = await countingRelay(server.url);
  const files = [];
  const describe = async (request) => ({
    path: new URL(request.url()).pathname,
    bytes: (await request.sizes()).responseBodySize,
    body: await (await request.response()).body(),
  });
  page.on('requestfinished', (request) => {
    if (request.url().startsWith(relay.url)) files.push(describe(request));
  });
  try {
    await signIn(page, client, relay.url);
    await page.getByText(site.building.name).click();
    await page.getByRole('tab', { name: 'Logbook' }).click();
    await page.getByText(entry.label).last().waitFor();
    await page.waitForLoadState('networkidle');
    return { files: await Promise.all(files), wireBytes: relay.bytes() };
  } finally {
    relay.close();
  }
}
