import path from 'node:path';
import { setUpFirm } from '../../../e2e/support/firm.js';
import { removeFolder, scratchFolder, startServer } from '../../../e2e/support/server.js';
import { freshDatabase } from '../support/database.js';

export { formOf, apiClient } from '../../../e2e/support/api.js';
export { pdfFile, photoFile, planFile } from '../../../e2e/support/files.js';
export { BMF, makeCertificate, runBmf } from '../../../e2e/support/server.js';

/** Folders, databases and real server processes, all cleared away when the test ends. */
export async function workshop(t) {
  const root = await scratchFolder();
  const undo = [() => removeFolder(root)];
  t.after(async () => {
    for (const step of undo.reverse()) await step();
  });
  const folder = (name) => path.join(root, name);

  /** The settings for an empty store, on the database that this run of the tests uses. */
  async function store(name = 'data') {
    const { location, drop } = await freshDatabase();
    undo.push(drop);
    return { DATA_DIR: folder(name), DATABASE_URL: location.url };
  }

  async function start(env, command) {
    const server = await startServer({ env, command });
    undo.push(() => server.stop('SIGKILL'));
    return server;
  }

  /** A running server whose firm has one site. */
  async function startFirm({ env: given, command } = {}) {
    const env = given ?? (await store());
    const server = await start(env, command);
    const firm = await setUpFirm(server.url);
    return { env, server, firm, site: await firm.addSite() };
  }

  return { root, folder, store, start, startFirm };
}
