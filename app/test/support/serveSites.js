// Forked by the screen tests, because the real server cannot load inside React Native's Jest.
import { setUpFirm } from '../../../e2e/support/firm.js';
import { startServer } from '../../../e2e/support/server.js';

const server = await startServer();
const firm = await setUpFirm(server.url);

process.on('message', async (entryFields) => {
  const site = await firm.addSite();
  const entries = [];
  for (const fields of entryFields) entries.push(await firm.addEntry(site, fields));
  process.send({ ...site, entries, planner: firm.planner, origin: server.url });
});
process.on('disconnect', () => server.stop());
process.send('ready');
