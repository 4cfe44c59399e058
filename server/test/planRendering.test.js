import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { heicFile, QUARTERS, quartersError, quartersFile } from '../../e2e/support/pictures.js';
import { runInChild } from '../pictures/childProcess.js';
import { answered, ok, startFirm } from './support/index.js';
import { drawnPdf } from './support/pdfs.js';

let firm;
let building;

before(async () => {
  firm = await startFirm();
  building = await firm.addBuilding();
});
after(() => firm.close());

const upload = (bytes) =>
  firm.planner.upload('/floor-plans', { buildingId: building.id, floorLabel: 'G' }, bytes, 'a.png');

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const WHITE = '#ffffff';

function paintQuarters(pdf) {
  const [width, height] = [pdf.page.width / 2, pdf.page.height / 2];
  QUARTERS.forEach((colour, at) => {
    pdf.rect((at % 2) * width, (at >> 1) * height, width, height).fill(colour);
  });
}

async function assertShows(plan, size, colours) {
  const { bytes, headers } = await firm.client.get(plan.imageUrl);
  const { width, height, hasAlpha, exif } = await sharp(bytes).metadata();
  assert.deepEqual([plan.widthPx, plan.heightPx], size);
  assert.deepEqual([width, height, hasAlpha, exif], [...size, false, undefined]);
  assert.deepEqual([plan.imageSha256, plan.imageBytes], [sha256(bytes), bytes.length]);
  assert.equal(headers['content-type'], 'image/webp');
  assert.ok((await quartersError(bytes, colours)) < 20, 'upright and true in colour');
}

describe('a picture', () => {
  for (const format of ['jpeg', 'png', 'webp', 'tiff']) {
    test(`a turned ${format} comes out upright and is not enlarged`, async () => {
      const finish = (image) => image.toFormat(format);
      const plan = await ok(upload((await quartersFile({ orientation: 6, finish })).buffer));
      await assertShows(plan, [900, 600]);
      assert.deepEqual([plan.detail, plan.pageCount], [null, 1]);
    });
  }

  test('HEIC', async () => assertShows(await ok(upload(heicFile().buffer)), [96, 64]));

  test('a transparent drawing lies on white', async () => {
    const colours = ['#000000', 'none', 'none', 'none'];
    const { buffer } = await quartersFile({ colours, finish: (image) => image.png() });
    await assertShows(await ok(upload(buffer)), [900, 600], ['#000000', WHITE, WHITE, WHITE]);
  });

  test('a black-and-white fax TIFF, as scanners write', async () => {
    const colours = ['#000000', WHITE, WHITE, WHITE];
    const finish = (image) =>
      image.flatten().toColourspace('b-w').tiff({ compression: 'ccittfax4', bitdepth: 1 });
    const { buffer } = await quartersFile({ colours, finish });
    await assertShows(await ok(upload(buffer)), [900, 600], colours);
  });
});

describe('a PDF', () => {
  test('its first page is drawn as it is turned, and its pages are counted', async () => {
    const turned = (pdf) => {
      paintQuarters(pdf);
      pdf.page.dictionary.data.Rotate = 90;
      pdf.addPage().addPage();
    };
    const plan = await ok(upload(await drawnPdf(turned, { size: [100, 400] })));
    const [red, green, blue, yellow] = QUARTERS;
    await assertShows(plan, [3000, 750], [blue, red, yellow, green]);
    assert.equal(plan.pageCount, 3);
  });

  test('its annotations are drawn, on white', async () => {
    const annotated = (pdf) => pdf.rectAnnotation(0, 0, 200, 50, { IC: [1, 0, 0], color: 'red' });
    const plan = await ok(upload(await drawnPdf(annotated, { size: [400, 100] })));
    await assertShows(plan, [3000, 750], ['#ff0000', WHITE, WHITE, WHITE]);
  });

  test('one that only restricts copying opens', async () => {
    const options = { size: [400, 100], ownerPassword: 'owner' };
    await assertShows(await ok(upload(await drawnPdf(paintQuarters, options))), [3000, 750]);
  });

  test('a large sheet has tiles that make up the whole at 8192 px', async () => {
    const plan = await ok(upload(await drawnPdf(paintQuarters, { size: [3200, 1000] })));
    await assertShows(plan, [4096, 1280]);
    const { widthPx: width, heightPx: height, tiles } = plan.detail;
    assert.deepEqual([width, height], [8192, 2560]);
    const pieces = [];
    for (const tile of tiles) {
      const { bytes } = await firm.client.get(tile.url);
      const drawn = await sharp(bytes).metadata();
      assert.deepEqual([drawn.width, drawn.height], [tile.width, tile.height]);
      assert.deepEqual([tile.sha256, tile.bytes], [sha256(bytes), bytes.length]);
      assert.ok(Math.max(tile.width, tile.height) <= 2048);
      pieces.push({ input: bytes, left: tile.x, top: tile.y });
    }
    const area = tiles.reduce((sum, tile) => sum + tile.width * tile.height, 0);
    assert.equal(area, width * height);
    const whole = sharp({ create: { width, height, channels: 3, background: 'black' } });
    assert.ok((await quartersError(await whole.composite(pieces).jpeg().toBuffer())) < 20);
  });
});

test('a refused file gets its cause and leaves nothing', async () => {
  const pdf = await drawnPdf(paintQuarters);
  const { buffer: png } = await quartersFile({ finish: (image) => image.png() });
  const cases = [
    [await drawnPdf(paintQuarters, { userPassword: 'secret' }), 'pdf_password', /password/],
    [pdf.subarray(0, 200), 'pdf_damaged', /damaged/],
    [await drawnPdf(() => {}, { autoFirstPage: false }), 'pdf_damaged', /damaged/],
    [png.subarray(0, png.length / 2), 'picture_damaged', /cut short/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'not_pdf_or_picture', /not a PDF/],
    [Buffer.alloc(0), 'invalid', /empty/],
  ];
  const stored = firm.files.keys();
  for (const [bytes, code, cause] of cases) {
    assert.match((await answered(upload(bytes), 422, code)).fields.file, cause);
  }
  const oversized = Buffer.concat([pdf, Buffer.alloc(100 * 1024 * 1024)]);
  assert.match((await answered(upload(oversized), 413)).message, /at most 100 MB/);
  assert.deepEqual(firm.files.keys(), stored);
});

describe('the drawing process', () => {
  const job = (body) => `data:text/javascript,export const job = () => { ${body} }`;

  test('is ended when it runs too long', async () => {
    const endless = runInChild(job('for (;;);'), 'job', null, { timeoutMs: 300 });
    await assert.rejects(endless, { status: 413, message: /60 seconds/ });
  });

  test('finishes its job when the server is told to stop', async () => {
    const signalled = job("process.kill(process.pid, 'SIGTERM'); return 'drawn'");
    assert.equal(await runInChild(signalled, 'job', null), 'drawn');
  });

  test('gives a refusal when the system ends it for its memory', async () => {
    const ended = runInChild(job("process.kill(process.pid, 'SIGKILL')"), 'job', null);
    await assert.rejects(ended, { status: 413, code: 'render_too_heavy' });
  });
});
