import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { memoryFiles } from '../files/memoryFiles.js';
import { openLogbook } from '../reports/logbook.js';
import { reportChunks } from '../reports/report.js';
import { visible } from '../http/scope.js';
import { startFirm } from './support/index.js';
import { readPdf } from './support/pdfs.js';

const ENTRY_COUNT = 210;
const PHOTO_EVERY = 10;

const store = memoryFiles();
const readKeys = [];
let firm;
let site;
let labels;

before(async () => {
  const read = (key) => {
    readKeys.push(key);
    return store.read(key);
  };
  firm = await startFirm({ files: { ...store, read } });
  site = await firm.addSite();
  labels = [];
  for (let index = 0; index < ENTRY_COUNT; index += 1) {
    const add = index % PHOTO_EVERY === 0 ? firm.addFinishedEntry : firm.addEntry;
    const entry = await add(site, { x: (index % 15) / 14, y: Math.floor(index / 15) / 13 });
    labels.push(entry.label);
  }
});
after(() => firm.close());

test('a busy floor is spread over sheets, with every label on exactly one', async () => {
  const { bytes } = await firm.client.get(`/projects/${site.project.id}/report.pdf`);
  const sheets = (await readPdf(bytes)).filter(({ text }) => text.includes('FLOOR PLAN'));
  assert.equal(sheets.length, 4);
  assert.deepEqual(sheets.flatMap(({ text }) => text.match(/\b\w+-\d{3}\b/g)).sort(), labels);
});

test('the CSV runs over the pages of the logbook', async () => {
  const { bytes } = await firm.client.get(`/projects/${site.project.id}/entries.csv`);
  const lines = bytes.toString().trim().split('\r\n').slice(1);
  assert.deepEqual(lines.map((line) => line.split(',')[0]).sort(), labels);
});

test('a report is drawn only as far as it is read, and entries save meanwhile', async () => {
  const { app, db, planner } = firm;
  const request = {
    server: app,
    caller: planner,
    params: { id: site.project.id },
    query: {},
    visible: (table) => visible(db, planner, table),
  };
  const photosRead = () => readKeys.filter((key) => !key.startsWith('plans/')).length;
  readKeys.length = 0;
  const chunks = reportChunks(app, await openLogbook(request));
  while (photosRead() === 0) await chunks.next();

  await firm.addFinishedEntry({ ...site, project: await firm.addProject(site.building) });
  await chunks.return();
  assert.equal(photosRead(), 2);
});
