import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { heicFile, quartersError, quartersFile } from '../../e2e/support/pictures.js';
import { Problem } from '../http/problems.js';
import { toPhotoForm } from '../pictures/photoForm.js';
import { makeThumbnail } from '../pictures/thumbnail.js';

const quarters = async (options) => (await quartersFile(options)).buffer;
const TAKEN = { DateTimeOriginal: '2020:08:06 16:12:32', OffsetTimeOriginal: '-04:00' };

function withSegment(jpeg, marker, text) {
  const head = Buffer.from([0xff, marker, 0, text.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), head, Buffer.from(text, 'latin1'), jpeg.subarray(2)]);
}

async function assertInForm(photo, size, colours) {
  const { format, width, height, exif, xmp, icc } = await sharp(photo.bytes).metadata();
  assert.deepEqual([format, width, height], ['jpeg', ...size]);
  assert.deepEqual([photo.widthPx, photo.heightPx], size);
  assert.deepEqual([exif, xmp, icc], [undefined, undefined, undefined]);
  assert.ok((await quartersError(photo.bytes, colours)) < 20, 'upright and true in colour');
  assert.equal((await toPhotoForm(photo.bytes)).bytes, photo.bytes);
}

const refuses = (bytes, status, code) => assert.rejects(toPhotoForm(bytes), { status, code });

describe('a photo that is already in form is kept as it came', () => {
  const forms = {
    plain: () => quarters(),
    'at the size limit': () => quarters({ width: 2000, height: 2000 }),
    progressive: () => quarters({ finish: (image) => image.jpeg({ progressive: true }) }),
    'with an sRGB profile': () =>
      quarters({ finish: (image) => image.withIccProfile('srgb').jpeg() }),
    'with a JFIF header': async () =>
      withSegment(await quarters(), 0xe0, 'JFIF\0\x01\x01\0\0\x01\0\x01\0\0'),
  };
  for (const [name, make] of Object.entries(forms)) {
    test(name, async () => {
      const bytes = await make();
      const { width, height } = await sharp(bytes).metadata();
      const photo = await toPhotoForm(bytes);
      assert.equal(photo.bytes, bytes);
      assert.deepEqual([photo.widthPx, photo.heightPx], [width, height]);
    });
  }
});

describe('any other picture is brought to the form', () => {
  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    test(`EXIF orientation ${orientation}, with a GPS position`, async () => {
      const photo = await toPhotoForm(await quarters({ orientation, exif: TAKEN }));
      await assertInForm(photo, [900, 600]);
      assert.equal(photo.capturedAt, '2020-08-06T20:12:32.000Z');
      assert.equal(photo.capturedOffset, '-04:00');
    });
  }

  const finishes = {
    PNG: (image) => image.png(),
    '16-bit PNG': (image) => image.toColourspace('rgb16').png(),
    WebP: (image) => image.webp(),
    TIFF: (image) => image.tiff({ compression: 'lzw' }),
    'Display P3': (image) => image.withIccProfile('p3').jpeg({ quality: 95 }),
  };
  for (const [name, finish] of Object.entries(finishes)) {
    test(name, async () => assertInForm(await toPhotoForm(await quarters({ finish })), [900, 600]));
  }

  test('one pixel too wide', async () => {
    await assertInForm(await toPhotoForm(await quarters({ width: 2001 })), [2000, 600]);
  });

  test('a panorama too heavy for the server process', async () => {
    const panorama = await quarters({ width: 12_000, height: 2400 });
    await assertInForm(await toPhotoForm(panorama), [2000, 400]);
  });

  test('transparency becomes white', async () => {
    const colours = ['#ff0000', 'none', 'none', '#0000ff'];
    const photo = await toPhotoForm(await quarters({ colours, finish: (image) => image.png() }));
    await assertInForm(photo, [900, 600], ['#ff0000', '#ffffff', '#ffffff', '#0000ff']);
  });

  test('HEIC, with its capture time', async () => {
    const photo = await toPhotoForm(heicFile().buffer);
    await assertInForm(photo, [96, 64]);
    assert.equal(photo.capturedAt, '2022-02-16T11:55:41.000Z');
  });

  // As an iPhone writes it: Display P3, and the same turn in the container and in the EXIF.
  // Made with heif-enc from the quarters, with its `pixi` box rewritten as `irot`.
  test('a wide-gamut HEIC is turned once', async () => {
    const heic = await readFile(new URL('fixtures/turned-p3.heic', import.meta.url));
    await assertInForm(await toPhotoForm(heic), [128, 64]);
  });

  const hidingPlaces = {
    'a comment': (jpeg) => withSegment(jpeg, 0xfe, 'secret'),
    XMP: (jpeg) => withSegment(jpeg, 0xe1, 'http://ns.adobe.com/xap/1.0/\0secret'),
    'a false colour profile': (jpeg) => withSegment(jpeg, 0xe2, 'ICC_PROFILE\0\x01\x01secret'),
    'a garbled EXIF block': (jpeg) => withSegment(jpeg, 0xe1, 'Exif\0\0secret'),
    'data after the picture': (jpeg) => Buffer.concat([jpeg, Buffer.from('secret')]),
  };
  for (const [name, hide] of Object.entries(hidingPlaces)) {
    test(`${name} is removed`, async () => {
      const photo = await toPhotoForm(hide(await quarters()));
      await assertInForm(photo, [900, 600]);
      assert.ok(!photo.bytes.includes('secret'));
    });
  }

  test('a time without an offset is not guessed at', async () => {
    const exif = { DateTimeOriginal: TAKEN.DateTimeOriginal };
    assert.equal((await toPhotoForm(await quarters({ exif }))).capturedAt, undefined);
  });
});

describe('refusals', () => {
  test('a JPEG cut short at any byte', async () => {
    const jpeg = await quarters({ width: 64, height: 48, exif: TAKEN });
    for (let length = 2; length < jpeg.length; length += 1) {
      await refuses(jpeg.subarray(0, length), 422, 'picture_damaged');
    }
  });

  test('a JPEG that has its headers and its end but no picture', async () => {
    const jpeg = await quarters();
    const headers = jpeg.subarray(0, jpeg.indexOf('ffda', 0, 'hex') + 14);
    await refuses(Buffer.concat([headers, jpeg.subarray(-2)]), 422, 'picture_damaged');
  });

  test('a PNG, a WebP and a HEIC cut short', async () => {
    const png = await quarters({ finish: (image) => image.png() });
    const webp = await quarters({ finish: (image) => image.webp() });
    for (const whole of [png, webp, heicFile().buffer]) {
      await refuses(whole.subarray(0, whole.length * 0.6), 422, 'picture_damaged');
    }
  });

  test('what is no picture, SVG and PDF included', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const text of ['', 'x', '<html></html>', svg, '%PDF-1.7\n%%EOF']) {
      await refuses(Buffer.from(text), 422, 'not_a_picture');
    }
  });

  test('a small file that claims more than 250 megapixels', async () => {
    const png = await quarters({ finish: (image) => image.png() });
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(12_501, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await assert.rejects(toPhotoForm(png), { status: 413, message: /250 megapixels/ });
  });

  test('a JPEG with random bytes changed is never a fault of the server', async () => {
    const jpeg = await quarters({ width: 64, height: 48 });
    const change = fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255));
    const property = fc.asyncProperty(fc.array(change, { maxLength: 3 }), async (changes) => {
      const bytes = Buffer.from(jpeg);
      for (const [at, value] of changes) bytes[at] = value;
      const outcome = await toPhotoForm(bytes)
        .then((photo) => makeThumbnail(photo.bytes))
        .catch((error) => error);
      assert.ok(Buffer.isBuffer(outcome) || outcome instanceof Problem, outcome);
    });
    await fc.assert(property, { seed: 5, numRuns: 400 });
  });
});

test('a thumbnail is the same picture within 400 px', async () => {
  const thumbnail = await makeThumbnail(await quarters());
  await assertInForm(await toPhotoForm(thumbnail), [400, 267]);
});
