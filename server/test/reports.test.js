import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { answered, ok, startFirm } from './support/index.js';
import { readPdf } from './support/pdfs.js';

const NOTE = `${'Sealed both sides with batt and mastic. '.repeat(25).slice(0, 992)}the end.`;
const MARK = '#ff00ff';

let firm;
let site;
let upstairs;
let finished;
let started;
let open;

before(async () => {
  firm = await startFirm({ settings: { timeZone: 'Pacific/Auckland' } });
  site = await firm.addSite({ title: 'Łódź Ελλάδα' });
  upstairs = await firm.addPlan(site.building, '-1 Annexe');
  const at = (day) => ({ createdAt: `2020-06-${day}T21:30:00Z` });
  finished = await firm.addFinishedEntry(site, { ...at(10), note: NOTE, material: 'a漢b' });
  const marks = [
    {
      colour: MARK,
      points: [
        [0.1, 0.5],
        [0.9, 0.5],
      ],
    },
  ];
  const marked = { projectId: site.project.id, photoId: finished.beforePhoto.id, marks };
  await ok(
    firm.technician.put(`/entries/${finished.id}/marks`, { ...marked, updatedAt: firm.stamp() }),
  );
  const formulas = { material: '=1+1', product: '@SUM(A1)', note: '+44, "riser";\nsecond line' };
  started = await firm.addEntry({ ...site, plan: upstairs }, { ...at(11), ...formulas });
  await ok(firm.sendPhoto(started, 'before'));
  open = await firm.addEntry(site, { ...at(12), sizeMm: 110 });
  const deleted = await firm.addEntry(site);
  await ok(firm.planner.delete(`/entries/${deleted.id}`, { reason: 'Placed twice' }));
});
after(() => firm.close());

const download = (file, filters, by = firm.client, project = site.project) =>
  by.get(`/projects/${project.id}/${file}`, filters);

const textOf = (pages) =>
  pages
    .map((page) => page.text)
    .join(' ')
    .replace(/\s+/g, ' ');
const reportText = async (...args) =>
  textOf(await readPdf((await download('report.pdf', ...args)).bytes));
const csvRows = async (filters) =>
  parse((await download('entries.csv', filters)).bytes, { bom: true, columns: true });

describe('the report', () => {
  test('has a cover, each floor with its labels, then each entry', async () => {
    const { bytes, headers } = await download('report.pdf');
    const [cover, basement, ground, ...rest] = await readPdf(bytes);
    assert.equal(headers['content-type'], 'application/pdf');
    assert.equal(headers['x-bmf-entries'], '3');
    for (const words of [
      'Łódź Ελλάδα',
      'Harbour Trust',
      'Harbour House',
      'Entries 3',
      'Finished 1',
    ]) {
      assert.ok(textOf([cover]).includes(words), words);
    }
    const labelsOn = (page) => page.text.match(/\b\w+-\d{3}\b/g);
    assert.deepEqual(labelsOn(basement), [started.label]);
    assert.deepEqual(labelsOn(ground), [finished.label, open.label]);

    const text = textOf(rest);
    assert.ok(text.includes(`${started.label} NOT FINISHED · Before taken`));
    assert.ok(text.includes(`${open.label} NOT FINISHED · Open`));
    assert.ok(text.includes(`${finished.label} Finished`));
    assert.ok(text.includes(finished.afterPhoto.sha256));
    assert.ok(text.includes('Logged 2020-06-11 09:30'), "in the firm's time zone");
    assert.ok(NOTE.length === 1000 && text.includes(NOTE));
    assert.ok(text.includes('a\uFFFDb'), 'a missing glyph leaves a mark');
  });

  test("draws a photo's marks", async () => {
    const pages = await readPdf((await download('report.pdf', { status: 'finished' })).bytes);
    const { data } = await pages.at(-1).render();
    assert.ok(Buffer.from(data).includes(Buffer.from(`${MARK.slice(1)}ff`.repeat(100), 'hex')));
  });

  test('follows the filters, and says so', async () => {
    const text = await reportText({ floorPlanId: site.plan.id, status: 'open' });
    assert.ok(text.includes("Filtered by floor Ground; status Open Entries 1 of the project's 3"));
    assert.deepEqual(
      [open, finished, started].map(({ label }) => text.includes(label)),
      [true, false, false],
    );
    assert.ok((await reportText({ search: 'nothing' })).includes('Entries 0'));
  });

  test('keeps the widest and the tallest text that an entry can hold', async () => {
    const own = { ...site, project: await firm.addProject(site.building) };
    const wide = (length) => '‱'.repeat(length);
    await firm.addFinishedEntry(own, { material: wide(200), product: wide(200), note: wide(1000) });
    await firm.addEntry(own, { note: `${'ж\n'.repeat(499)}ж` });
    const text = await reportText({}, firm.client, own.project);
    assert.deepEqual([text.match(/‱/g).length, text.match(/ж/g).length], [1400, 500]);
    assert.equal(text.match(/SHA-256/g).length, 2);
  });

  test('says so where a photo has gone from the disk, and goes on', async () => {
    const own = { ...site, project: await firm.addProject(site.building) };
    const { beforePhoto } = await firm.addFinishedEntry(own);
    const photos = firm.db.selectFrom('photos').select('fileKey');
    await firm.files.remove(
      (await photos.where('id', '=', beforePhoto.id).executeTakeFirst()).fileKey,
    );
    assert.match(await reportText({}, firm.client, own.project), /file could not be read.*AFTER/);
  });

  test('is filed under Documents, where the client finds it', async () => {
    const filing = firm.planner.post(`/projects/${site.project.id}/report`, { status: 'open' });
    const document = await answered(filing, 201);
    assert.match(document.title, /^Łódź Ελλάδα – part of the logbook \d{4}-\d\d-\d\d$/);
    assert.deepEqual([document.category, document.mimeType], ['report', 'application/pdf']);
    const { items } = await ok(firm.client.get('/documents', { buildingId: site.building.id }));
    assert.deepEqual(items, [document]);
    const text = textOf(await readPdf((await firm.client.get(document.fileUrl)).bytes));
    assert.deepEqual([text.includes(open.label), text.includes(finished.label)], [true, false]);
  });
});

describe('the CSV', () => {
  test("is UTF-8 with a mark and Windows line ends, oldest first, in the firm's time", async () => {
    const { bytes, headers } = await download('entries.csv');
    assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
    assert.match(bytes.toString(), /^\uFEFFLabel,Status,[^\n]*\r\n/);
    const columns = ['Label', 'Status', 'Size (mm)', 'Logged (Pacific/Auckland)', 'Project'];
    assert.deepEqual(
      (await csvRows()).map((row) => columns.map((name) => row[name])),
      [
        [finished.label, 'Finished', '', '2020-06-11 09:30', 'Łódź Ελλάδα'],
        [started.label, 'Before taken', '', '2020-06-12 09:30', 'Łódź Ελλάδα'],
        [open.label, 'Open', '110', '2020-06-13 09:30', 'Łódź Ελλάδα'],
      ],
    );
  });

  test('keeps a cell that starts with =, +, - or @ as text', async () => {
    const [row, ...others] = await csvRows({ floorPlanId: upstairs.id });
    assert.deepEqual(
      [row.Material, row.Note, row.Floor, row.Product, others],
      ["'=1+1", `'+44, "riser";\nsecond line`, "'-1 Annexe", "'@SUM(A1)", []],
    );
  });
});

test('both refuse what is out of scope or badly asked, and a draft is never filed', async () => {
  const draft = await firm.addProject(site.building, { technicianId: null });
  for (const file of ['report.pdf', 'entries.csv']) {
    await answered(download(file, {}, firm.technician), 200);
    await answered(download(file, {}, firm.otherClient), 404);
    await answered(download(file, {}, firm.otherTechnician), 404);
    await answered(download(file, {}, firm.client, draft), 404);
    await answered(download(file, { status: 'sealed' }), 422);
  }
  const fileReport = (project, body) => firm.planner.post(`/projects/${project.id}/report`, body);
  await answered(fileReport(draft), 409, 'draft_has_no_report');
  await answered(fileReport(site.project, { search: 5 }), 422);
});
