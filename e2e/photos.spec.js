import {
  answerPicker,
  entryForm,
  expectInOffice,
  expectSynced,
  formButton,
  formField,
  openPlanAs,
  saveEntry,
  startEntry,
  takePhoto,
} from './support/entry.js';
import {
  drag,
  expect,
  expectAccessible,
  photoFile,
  pinch,
  pointIn,
  PORTRAIT,
  signIn,
  tapPin,
  test,
} from './support/index.js';
import { quartersFile } from './support/pictures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Stalls the browser's decoder until `letDecode`, or a reload. */
const holdDecoder = (page) =>
  page.evaluate(() => {
    const decode = window.createImageBitmap.bind(window);
    const allowed = new Promise((resolve) => (window.letDecode = resolve));
    window.createImageBitmap = (...args) => allowed.then(() => decode(...args));
  });

async function takeSlowPhoto(page) {
  await holdDecoder(page);
  await answerPicker(page, formButton(page, 'Take Before photo'), await photoFile());
  await expect(entryForm(page).getByAltText('Before photo')).toHaveJSProperty('naturalWidth', 1600);
}

test('a cancelled picker or a wrong file keeps the form as it was', async ({ page, site }) => {
  await openPlanAs(page, site);
  await startEntry(page);
  await formField(page, 'Note').fill('Still here');
  const slot = formButton(page, 'Take Before photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), slot.tap()]);
  await chooser.element().dispatchEvent('cancel');

  for (const mimeType of ['image/jpeg', 'text/plain']) {
    await answerPicker(page, slot, { name: 'notes', mimeType, buffer: Buffer.from('Not a photo') });
    await expect(entryForm(page).getByText(/That file is not a picture/)).toBeVisible();
  }
  await takePhoto(page, 'Before');
  await expect(formField(page, 'Note')).toHaveValue('Still here');
  await expect(entryForm(page).getByRole('alert')).toBeHidden();
});

test('with the camera denied, the slots say so and the library works', async ({
  page,
  context,
  site,
}) => {
  // Chromium denies whatever a list of grants leaves out.
  await context.grantPermissions(['notifications']);
  await openPlanAs(page, site);
  await startEntry(page);
  const denied = entryForm(page).getByText('Camera access needed – open settings');
  await denied.tap();
  await expect(page.getByRole('dialog')).toContainText('address bar');
  await button(page, 'Close').tap();

  await answerPicker(page, formButton(page, 'Choose Before photo from library'), await photoFile());
  await expect(entryForm(page).getByText('Before taken')).toBeVisible();
  await expect(denied).toBeVisible();
});

const MEANWHILE = {
  Save: (page) => formButton(page, 'Save').tap(),
  Close: (page) => formButton(page, 'Close entry').tap(),
  'another pin': (page) => startEntry(page, 0.2, 0.6),
};
for (const [name, act] of Object.entries(MEANWHILE)) {
  test(`a photo being resized is saved despite ${name}`, async ({ page, firm, site }) => {
    await openPlanAs(page, site);
    await startEntry(page);
    await takeSlowPhoto(page);
    await formField(page, 'Note').fill('Typed meanwhile');
    await act(page);
    await page.evaluate(() => window.letDecode());
    await expectInOffice(firm, site, (e) => [e.status, e.note], [
      ['before_taken', 'Typed meanwhile'],
    ]);
  });
}

test('a Save that waited for its photo leaves the next form open', async ({ page, firm, site }) => {
  await openPlanAs(page, site);
  await startEntry(page);
  await takeSlowPhoto(page);
  await formButton(page, 'Save').tap();
  await startEntry(page, 0.2, 0.6);
  await page.evaluate(() => window.letDecode());
  await expectInOffice(firm, site, (entry) => entry.status, ['before_taken']);
  await expect(entryForm(page).getByText('New entry')).toBeVisible();
});

test('a photo being resized when the app closes is saved at the next start', async ({
  page,
  firm,
  site,
}) => {
  await openPlanAs(page, site);
  await startEntry(page);
  await takeSlowPhoto(page);
  await page.goto('/');
  await expectInOffice(firm, site, (entry) => entry.status, ['before_taken']);
  const heldOriginals = async () => (await (await caches.open('bmf-originals')).keys()).length;
  expect(await page.evaluate(heldOriginals)).toBe(0);
});

test.describe('during an upload', () => {
  test.use({ serviceWorkers: 'block' });

  async function holdUploads(page) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(/\/photos\/(before|after)$/, (route) => released.then(() => route.continue()));
    return release;
  }

  test('a retake takes the slot, and the first stays in the history', async ({
    page,
    firm,
    site,
  }) => {
    const entry = await firm.addEntry(site);
    await openPlanAs(page, site, entry);
    const release = await holdUploads(page);
    await takePhoto(page, 'Before');
    await answerPicker(page, formButton(page, 'Retake Before photo'), await quartersFile());
    await expect(page.getByTestId('sync-badge').last()).toContainText('2 pending');
    release();
    await expectSynced(page);
    await expectInOffice(firm, site, (e) => e.beforePhoto.widthPx, [900]);
    const { items } = await firm.planner.api.get(`/entries/${entry.id}/history`);
    expect(items.filter(({ kind }) => kind === 'photo')).toHaveLength(2);
  });

  test('a removed After stays removed', async ({ page, firm, site }) => {
    await openPlanAs(page, site, await firm.addEntry(site, { status: 'before_taken' }));
    const release = await holdUploads(page);
    await takePhoto(page, 'After');
    await formButton(page, 'Remove After photo').tap();
    await button(page, 'Remove').tap();
    await expect(entryForm(page).getByText('Before taken')).toBeVisible();
    release();
    await expectSynced(page);
    await expectInOffice(firm, site, (e) => [e.status, e.finishedAt], [['before_taken', null]]);
  });
});

test('a stroke that starts beside the photo does not swipe the browser back', async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { status: 'before_taken' });
  await page.setViewportSize(PORTRAIT);
  await signIn(page, site.technician);
  await page.getByText('Riser sealing').tap();
  await page.getByRole('button', { name: 'Ground floor' }).tap();
  await tapPin(page, entry);
  await formButton(page, 'Mark up Before photo').tap();
  const surface = page.getByRole('img', { name: 'Drawing area' });
  await drag(page, await pointIn(surface, 0.2, -0.1), await pointIn(surface, 0.8, 0));
  await drag(page, await pointIn(surface, 0.2, 0.5), await pointIn(surface, 0.8, 0.5));
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByText('Discard your marks?')).toBeVisible();
});

test('marks are drawn offline with undo and redo, and a viewer can hide them', async ({
  page,
  context,
  firm,
  site,
  openAs,
}) => {
  await openPlanAs(page, site);
  await startEntry(page);
  await context.setOffline(true);
  await takePhoto(page, 'Before');
  await formButton(page, 'Mark up Before photo').tap();
  const surface = page.getByRole('img', { name: 'Drawing area' });
  const strokes = surface.locator('path');
  await expect(surface).toBeVisible();
  for (const y of [0.25, 0.5, 0.75]) {
    await drag(page, await pointIn(surface, 0.2, y), await pointIn(surface, 0.6, y));
  }
  await expect(strokes).toHaveCount(3);
  await button(page, 'Undo').tap();
  await button(page, 'Undo').tap();
  await button(page, 'Redo').tap();
  await expect(strokes).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Save marks').tap();
  await saveEntry(page);

  await context.setOffline(false);
  const [entry] = await expectInOffice(firm, site, (e) => e.beforePhoto?.marks.length, [2]);
  const { points } = entry.beforePhoto.marks[1];
  expect([...points[0], ...points.at(-1)]).toEqual(
    [0.2, 0.5, 0.6, 0.5].map((at) => expect.closeTo(at, 2)),
  );

  const office = await openAs(firm.planner, { address: `/entries/${entry.id}` });
  const shown = button(office, 'View Before photo').getByTestId('marks');
  await expect(shown.locator('path')).toHaveCount(2);
  await button(office, 'Hide marks').click();
  await expect(shown).toHaveCount(0);
});

test('the office sees when each photo was taken, and can zoom in', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  const entry = await firm.addEntry(site, { status: 'before_taken' });
  await openPlanAs(page, site, entry);
  const exif = { DateTimeOriginal: '2020:08:06 16:12:32', OffsetTimeOriginal: '-04:00' };
  await takePhoto(page, 'After', await quartersFile({ exif }));
  await expectSynced(page);

  const office = await openAs(firm.planner, { address: `/entries/${entry.id}` });
  await expect(office.getByText('Taken 6 Aug 2020, 16:12 (UTC-04:00)').first()).toBeVisible();
  await expect(
    office.getByText('The After photo was taken earlier than the Before photo.'),
  ).toBeVisible();
  await button(office, 'View After photo').tap();
  const picture = office.getByRole('dialog').locator('img');
  const { width } = await picture.boundingBox();
  await pinch(office, await pointIn(picture), { from: 100, to: 400 });
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(width * 2);
  await expectAccessible(office);
});
