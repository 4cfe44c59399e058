// Slow where better-sqlite3 has to be compiled, so `npm test` runs this only as `-- install`.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { npm, ROOT } from '../../scripts/run.js';
import { pdfFile } from '../support/files.js';
import { setUpFirm } from '../support/firm.js';
import { removeFolder, runBmf, scratchFolder, startServer } from '../support/server.js';

// Optimising SQLite takes minutes, and a git install compiles it twice.
const QUICK_COMPILE = { CFLAGS: '-O0', CXXFLAGS: '-O0' };

const SOURCES = {
  async 'the tarball'(folder) {
    npm(['pack', '--silent', `--pack-destination=${folder}`]);
    return path.join(
      folder,
      (await readdir(folder)).find((name) => name.endsWith('.tgz')),
    );
  },
  // This installs the last commit, not the working tree.
  'the git URL': () => `git+${pathToFileURL(ROOT)}`,
};

async function logASeal(url) {
  const page = await (await fetch(`${url}/projects`)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  assert.equal((await fetch(url + script)).status, 200);

  const firm = await setUpFirm(url);
  const site = await firm.addSite();
  const plan = await firm.addPlan(site.building, { floorLabel: 'Roof', file: await pdfFile() });
  const entry = await firm.addEntry({ ...site, plan }, { status: 'finished' });
  const { api } = firm.planner;
  const { items } = await api.get(`/projects/${site.project.id}/entries`);
  assert.deepEqual(
    items.map(({ id, status }) => [id, status]),
    [[entry.id, 'finished']],
  );
  const report = await api.get(`/projects/${site.project.id}/report.pdf`);
  assert.equal(report.subarray(0, 5).toString(), '%PDF-');
}

for (const [source, locate] of Object.entries(SOURCES)) {
  test(`${source} installs into an empty folder, and its server logs a seal`, async (t) => {
    const folder = await scratchFolder();
    t.after(() => removeFolder(folder));
    const home = path.join(folder, 'installed');
    await mkdir(home);
    await writeFile(path.join(home, 'package.json'), '{}');
    npm(['install', '--no-audit', '--no-fund', await locate(folder)], {
      cwd: home,
      env: QUICK_COMPILE,
    });
    assert.equal(existsSync(path.join(home, 'node_modules/expo')), false);

    const bmf = path.join(home, 'node_modules/.bin/bmf');
    const env = { DATA_DIR: path.join(folder, 'data') };
    const server = await startServer({ env, command: [bmf, 'serve'] });
    await logASeal(server.url).finally(server.stop);
    const { exitCode, output } = await runBmf(['backup', path.join(folder, 'backup')], env, [bmf]);
    assert.equal(exitCode, 0, output);
  });
}
