// Exports the web app into web/, unless that already holds a build of the same sources.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { compressFolder } from './build/compress.js';
import { filesIn } from './build/filesIn.js';
import { subsetIcons } from './build/icons.js';
import { writeServiceWorker } from './build/serviceWorker.js';
import { expo, ROOT } from './run.js';

const OUTPUT = path.join(ROOT, 'web');
const STAGE = path.join(ROOT, 'app/dist');
const STAMP = path.join(OUTPUT, '.sources');
const INPUT_FOLDERS = ['app/src', 'app/locales', 'app/assets', 'app/public', 'scripts/build'];
const PDF_VIEWER_PARTS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];

async function hashSources() {
  const folders = INPUT_FOLDERS.map((folder) => path.join(ROOT, folder)).filter(existsSync);
  const files = [
    import.meta.filename,
    path.join(ROOT, 'package-lock.json'),
    ...['app', 'rules'].flatMap((name) => filesIn(path.join(ROOT, name), { recursive: false })),
    ...folders.flatMap((folder) => filesIn(folder)),
  ];
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(ROOT, file)).update(await readFile(file));
  return hash.digest('hex');
}

async function build({ quick }) {
  const workers = quick ? 2 : Math.min(4, availableParallelism());
  expo(['export', '--platform=web', `--output-dir=${STAGE}`, `--max-workers=${workers}`], {
    env: { BMF_ICON_SUBSET: await subsetIcons() },
  });
  await rm(path.join(STAGE, 'metadata.json'));
  for (const part of PDF_VIEWER_PARTS) {
    const source = path.join(ROOT, 'node_modules/pdfjs-dist', part);
    await cp(source, path.join(STAGE, 'pdfjs', path.basename(part)), { recursive: true });
  }
  await writeServiceWorker(STAGE);
  if (!quick) await compressFolder(STAGE);
  await rm(OUTPUT, { recursive: true, force: true });
  await rename(STAGE, OUTPUT);
}

const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;
const sources = await hashSources();
const stamp = quick ? `${sources} quick` : sources;
const built = existsSync(STAMP) ? await readFile(STAMP, 'utf8') : null;

if (built !== stamp && built !== sources) {
  await build({ quick });
  await writeFile(STAMP, stamp);
}
console.log('The web app is up to date.');
