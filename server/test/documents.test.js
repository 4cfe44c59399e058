import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { heicFile, quartersError, quartersFile } from '../../e2e/support/pictures.js';
import { answered, ok, startFirm } from './support/index.js';
import { drawnPdf } from './support/pdfs.js';

let firm;
let building;

before(async () => {
  firm = await startFirm();
  building = await firm.addBuilding();
});
after(() => firm.close());

const pdf = (options) => drawnPdf((page) => page.text('Certificate'), options);
const picture = async (format) =>
  (await quartersFile({ finish: (image) => image.toFormat(format) })).buffer;

function upload(bytes, fields, filename = 'page.html') {
  const document = { buildingId: building.id, title: 'Fire doors', category: 'certificate' };
  return firm.planner.upload('/documents', { ...document, ...fields }, bytes, filename);
}

test('a PDF or an ordinary picture is typed by its bytes and kept as it came', async () => {
  const cases = [
    [await pdf(), 'application/pdf', 'pdf'],
    [await pdf({ userPassword: 'secret' }), 'application/pdf', 'pdf'],
    [await picture('jpeg'), 'image/jpeg', 'jpg'],
    [await picture('png'), 'image/png', 'png'],
    [await picture('webp'), 'image/webp', 'webp'],
  ];
  for (const [bytes, mimeType, extension] of cases) {
    const document = await answered(upload(bytes), 201);
    assert.deepEqual(
      [document.mimeType, document.fileName, document.bytes, document.uploadedBy],
      [mimeType, `Fire doors.${extension}`, bytes.length, firm.planner.id],
    );
    const served = await firm.client.get(document.fileUrl);
    assert.deepEqual([served.headers['content-type'], served.bytes], [mimeType, bytes]);
  }
});

test('HEIC and TIFF become a JPEG that a browser can show', async () => {
  for (const bytes of [heicFile().buffer, await picture('tiff')]) {
    const { mimeType, fileUrl } = await ok(upload(bytes));
    const served = (await firm.client.get(fileUrl)).bytes;
    assert.deepEqual([mimeType, (await sharp(served).metadata()).format], ['image/jpeg', 'jpeg']);
    assert.ok((await quartersError(served)) < 20);
  }
});

test('anything else is refused with its cause, whatever its name, and leaves nothing', async () => {
  const png = await picture('png');
  const pages = await sharp([png, png], { join: { animated: true } })
    .tiff()
    .toBuffer();
  const cases = [
    ['<!doctype html><script>alert(1)</script>', 'not_pdf_or_picture'],
    ['<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>', 'not_pdf_or_picture'],
    [(await pdf()).subarray(0, 600), 'pdf_damaged'],
    [png.subarray(0, png.length / 2), 'picture_damaged'],
    [pages, 'picture_has_pages'],
  ];
  const stored = firm.files.keys();
  for (const [content, code] of cases) {
    await answered(upload(Buffer.from(content), {}, 'report.pdf'), 422, code);
  }
  const { fields } = await answered(upload(png, { title: ' ', category: 'memo' }), 422);
  assert.deepEqual(Object.keys(fields), ['title', 'category']);
  assert.deepEqual(firm.files.keys(), stored);
});

test('a page hidden in a PDF is served so that it cannot run', async () => {
  const { fileUrl } = await ok(upload(Buffer.from('%PDF-1.4 <script>alert(1)</script> %%EOF')));
  const { headers } = await firm.client.get(fileUrl);
  assert.equal(headers['content-type'], 'application/pdf');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['content-security-policy'], /sandbox/);
  assert.match(headers['content-disposition'], /^attachment/);
});

test('a title stays as typed, and gives a file name that is safe to save', async () => {
  const names = {
    'Łódź – Ελλάδα': 'Łódź – Ελλάδα.pdf',
    '../../etc/passwd': 'etc passwd.pdf',
    '<img src="x">\nSet-Cookie: a': 'img src= x Set-Cookie a.pdf',
    'Survey.PDF': 'Survey.pdf',
    'invoice\u202Eexe.': 'invoice exe.pdf',
    CON: 'CON_.pdf',
    '???': 'document.pdf',
    ['🔥'.repeat(200)]: `${'🔥'.repeat(60)}.pdf`,
  };
  for (const [title, fileName] of Object.entries(names)) {
    const document = await ok(upload(await pdf(), { title }));
    const { headers } = await firm.client.get(document.fileUrl);
    assert.equal(document.title, title);
    assert.equal(
      contentDisposition.parse(headers['content-disposition']).parameters.filename,
      fileName,
    );
  }
});

test('documents list newest first within scope, and a deleted one takes its file along', async () => {
  const { id: buildingId } = await firm.addBuilding();
  const older = await ok(upload(await pdf(), { buildingId }));
  const stored = firm.files.keys();
  firm.clock.advance(1000);
  const newer = await ok(upload(await pdf(), { buildingId }));
  const list = async () => (await ok(firm.client.get('/documents', { buildingId }))).items;
  assert.deepEqual(await list(), [newer, older]);
  await answered(firm.otherClient.get('/documents', { buildingId }), 404);
  await answered(firm.otherClient.get(newer.fileUrl), 404);

  await ok(firm.planner.delete(`/documents/${newer.id}`));
  await answered(firm.client.get(newer.fileUrl), 404);
  assert.deepEqual([await list(), firm.files.keys()], [[older], stored]);
  assert.equal((await firm.db.selectFrom('files').select('key').execute()).length, stored.length);
});
