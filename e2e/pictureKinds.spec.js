import ExifReader from 'exifreader';
import sharp from 'sharp';
import { answerPicker, formButton, openPlanAs } from './support/entry.js';
import { expect, test } from './support/index.js';
import { heicFile, QUARTERS, quartersError, quartersFile } from './support/pictures.js';

/** Sends `file` through the Before slot. Gives the photo, with the bytes that the app made. */
async function throughTheApp({ page, firm }, file) {
  const upload = page.waitForResponse(/\/photos\/before$/);
  await answerPicker(page, formButton(page, 'Choose Before photo from library'), file);
  const { sha256, entry, url } = await (await upload).json();
  // The same hash was received and stored, so the server had nothing to put right.
  expect(entry.beforePhoto.sha256).toBe(sha256);
  const bytes = await firm.planner.api.get(url);
  expect(Object.keys(ExifReader.load(bytes, { expanded: true }))).not.toContainEqual(
    expect.stringMatching(/exif|gps|xmp|iptc/),
  );
  return { ...entry.beforePhoto, bytes };
}

test('all eight orientations come out upright', async ({ page, firm, site }) => {
  await openPlanAs(page, site, await firm.addEntry(site));
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const photo = await throughTheApp({ page, firm }, await quartersFile({ orientation }));
    expect([photo.widthPx, photo.heightPx], `orientation ${orientation}`).toEqual([900, 600]);
    expect(await quartersError(photo.bytes), `orientation ${orientation}`).toBeLessThan(8);
  }
});

test('any real picture becomes an sRGB JPEG of at most 2000 px', async ({ page, firm, site }) => {
  await openPlanAs(page, site, await firm.addEntry(site));
  const muted = ['#c03030', '#30a040', '#3050c0', '#d0b030'];
  const cases = {
    panorama: [
      { width: 9000, height: 1800, finish: (image) => image.jpeg({ progressive: true }) },
      [2000, 400],
      QUARTERS,
    ],
    portrait: [{ width: 3024, height: 4032, orientation: 6 }, [1500, 2000], QUARTERS],
    'wide gamut': [
      { colours: muted, finish: (image) => image.withIccProfile('p3').jpeg() },
      [900, 600],
      muted,
    ],
    'clear PNG': [
      { colours: QUARTERS.with(0, 'none'), finish: (image) => image.png() },
      [900, 600],
      QUARTERS.with(0, '#ffffff'),
    ],
  };
  for (const [name, [options, size, colours]] of Object.entries(cases)) {
    const { bytes } = await throughTheApp({ page, firm }, await quartersFile(options));
    const { format, width, height } = await sharp(bytes).metadata();
    expect([format, width, height], name).toEqual(['jpeg', ...size]);
    expect(await quartersError(bytes, colours), name).toBeLessThan(8);
  }
});

test('a picture keeps its own capture time and loses its position', async ({
  page,
  firm,
  site,
}) => {
  await openPlanAs(page, site, await firm.addEntry(site));
  const taken = async (file) => {
    const { capturedAt, capturedOffset } = await throughTheApp({ page, firm }, file);
    return [capturedAt, capturedOffset];
  };
  const DateTimeOriginal = '2020:08:06 16:12:32';
  const abroad = await quartersFile({ exif: { DateTimeOriginal, OffsetTimeOriginal: '-04:00' } });
  expect(await taken(abroad)).toEqual(['2020-08-06T20:12:32.000Z', '-04:00']);
  // The tablet is in London, where August is an hour ahead of UTC.
  expect(await taken(await quartersFile({ exif: { DateTimeOriginal } }))).toEqual([
    '2020-08-06T15:12:32.000Z',
    null,
  ]);

  const heic = await throughTheApp({ page, firm }, heicFile());
  expect(heic).toMatchObject({
    capturedAt: '2022-02-16T11:55:41.000Z',
    capturedOffset: '+01:00',
    source: 'library',
    widthPx: 96,
  });
  expect(await quartersError(heic.bytes)).toBeLessThan(24);
});
