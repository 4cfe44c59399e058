// Installs the dependencies unless they already match the lock file. It can use none of them.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { npm, ROOT } from './run.js';

const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

function isInstalled() {
  const record = path.join(ROOT, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(path.join(ROOT, 'package-lock.json'))).every(
    ([place, wanted]) =>
      !place.includes('node_modules/') ||
      wanted.optional ||
      installed[place]?.version === wanted.version,
  );
}

// The install ends by running `prepare`, which comes back here.
if (!process.env.BMF_INSTALLING && !isInstalled()) {
  console.log('Installing dependencies. The first time, this takes a few minutes.');
  // npm hands its own flags down, such as those of `npm install --global GIT_URL`.
  const inherited = ['--global=false', '--dry-run=false', '--prefix=.'];
  npm(['ci', '--include=dev', '--no-audit', '--no-fund', ...inherited], {
    env: { BMF_INSTALLING: '1' },
  });
}
