// npm test [-- stage…]. Every stage runs even after one fails, and the failures are listed last.
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { launchOptions } from '../e2e/support/browser.js';
import { filesIn } from './build/filesIn.js';
import { APP, node, npm, ROOT, tool } from './run.js';

const workers = Math.min(4, Math.ceil(availableParallelism() / 2));

function nodeTests(...folders) {
  const files = folders
    .map((folder) => path.join(ROOT, folder))
    .filter(existsSync)
    .flatMap((folder) => filesIn(folder))
    .filter((file) => file.endsWith('.test.js'));
  if (files.length === 0) throw new Error(`No tests were found in ${folders.join(' or ')}`);
  node(['--test', '--test-reporter=spec', ...files]);
}

const build = () => node(['scripts/build.js']);
const playwright = (...args) => tool('@playwright/test/cli.js', args);

function browserTests(project, workerCount) {
  build();
  if (!launchOptions.executablePath) playwright('install', 'chromium');
  playwright('test', `--project=${project}`, `--workers=${workerCount}`);
}

const USUAL = {
  lint: () => npm(['run', '--silent', 'lint']),
  rules: () => nodeTests('rules/test'),
  api: () => nodeTests('server/test'),
  sync: () => nodeTests('app/test/sync'),
  app: () => tool('jest/bin/jest.js', [`--maxWorkers=${workers}`], { cwd: APP }),
  tablets: () => nodeTests('app/test/build'),
  browser: () => browserTests('quick', workers),
};

const ON_REQUEST = {
  install: () => nodeTests('e2e/install'),
  slow: () => browserTests('slow', 1),
};

const stages = { ...USUAL, ...ON_REQUEST };
const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(USUAL);

if (!names.every((name) => Object.hasOwn(stages, name))) {
  console.error(`Usage: npm test -- [${Object.keys(stages).join('] [')}]`);
  process.exit(1);
}

const failed = names.filter((name) => {
  console.log(`\n=== ${name} ===`);
  try {
    stages[name]();
    return false;
  } catch (error) {
    console.error(error.message);
    return true;
  }
});

if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
console.log(`\nstages: ${names.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
