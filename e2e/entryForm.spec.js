import {
  answerPicker,
  entryForm,
  expectInOffice,
  expectSynced,
  formButton,
  formField,
  logSeal,
  openPlanAs,
  saveEntry,
  startEntry,
  takePhoto,
} from './support/entry.js';
import { expect, photoFile, pointIn, PORTRAIT, test } from './support/index.js';

const DOUBLE_TAP_GAP_MS = 150;

const choice = (page, name) => entryForm(page).getByRole('radio', { name, exact: true });
const dialogButton = (page, name) => page.getByRole('dialog').getByRole('button', { name });

test('a repeat seal takes four touches, and starts from the last one', async ({
  page,
  firm,
  site,
}) => {
  await openPlanAs(page, site);
  await startEntry(page, 0.2, 0.3);
  await choice(page, 'Ceiling').tap();
  await choice(page, '120').tap();
  await formField(page, 'Size').fill('110');
  await formField(page, 'Material').fill('Ablative batt');
  await formField(page, 'Product').fill('Łódź FS-1');
  await formField(page, 'Note').fill('Only on the first');
  await saveEntry(page);

  await page.evaluate(() => {
    window.touches = 0;
    window.addEventListener('pointerdown', () => (window.touches += 1), { capture: true });
  });
  const label = await logSeal(page, { x: 0.4, y: 0.6 });
  expect(await page.evaluate(() => window.touches)).toBe(4);

  const [, repeat] = await expectInOffice(firm, site, (e) => e.status, ['open', 'finished']);
  expect(repeat).toMatchObject({
    label,
    element: 'ceiling',
    fireRatingMin: 120,
    sizeMm: 110,
    material: 'Ablative batt',
    product: 'Łódź FS-1',
    note: null,
  });
});

test('a recent material is offered', async ({ page, site }) => {
  await openPlanAs(page, site);
  for (const [index, material] of ['Mortar', 'Mastic'].entries()) {
    await startEntry(page, 0.2 + index / 10);
    await formField(page, 'Material').fill(material);
    await saveEntry(page);
  }
  await startEntry(page, 0.4);
  await formButton(page, 'Mortar').tap();
  await expect(formField(page, 'Material')).toHaveValue('Mortar');
});

test("boundary values are judged in the server's words", async ({ page, firm, site }) => {
  const entry = await firm.addEntry(site);
  await openPlanAs(page, site, entry);
  const cases = [
    ['Size', 'sizeMm', '0', '1'],
    ['Size', 'sizeMm', '5001', '5000'],
    ['Size', 'sizeMm', '1 10', ' 110 '],
    ['Note', 'note', 'n'.repeat(1001), 'n'.repeat(1000)],
  ];
  for (const [label, name, outside, inside] of cases) {
    const change = { projectId: entry.projectId, updatedAt: entry.updatedAt, [name]: outside };
    const refusal = await site.technician.api.send('PUT', `/entries/${entry.id}`, change);
    const message = entryForm(page).getByText((await refusal.json()).fields[name]);
    await formField(page, label).fill(outside);
    await formButton(page, 'Save').tap();
    await expect(message).toBeVisible();
    await formField(page, label).fill(inside);
    await expect(message).toBeHidden();
  }
  await saveEntry(page);
  await expectInOffice(firm, site, (e) => [e.sizeMm, e.note?.length], [[110, 1000]]);
});

test('a draft survives a reload, and closing it asks first', async ({ page, site }) => {
  await openPlanAs(page, site);
  await startEntry(page);
  await formField(page, 'Note').fill('Behind the duct');
  await formField(page, 'Size').fill('0');
  // Writes go in order, so once this photo shows as kept, so is the text.
  await answerPicker(page, formButton(page, 'Take Before photo'), await photoFile());
  await expect(entryForm(page).getByText(/Your photo is kept/)).toBeVisible();

  await page.reload();
  await expect(formField(page, 'Note')).toHaveValue('Behind the duct');
  await expect(formButton(page, 'View Before photo').locator('img')).toBeVisible();
  await formButton(page, 'Close entry').tap();
  await dialogButton(page, 'Keep editing').tap();
  await expect(formField(page, 'Size')).toHaveValue('0');

  await formButton(page, 'Close entry').tap();
  await dialogButton(page, 'Discard').tap();
  await expect(page.getByRole('img', { name: /with 0 pins/ })).toBeVisible();
  await expect(entryForm(page)).toBeHidden();
});

test('a double tap on Save makes one entry', async ({ page, firm, site }) => {
  await openPlanAs(page, site);
  await startEntry(page);
  const { x, y } = await pointIn(formButton(page, 'Save'));
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(DOUBLE_TAP_GAP_MS);
  await page.touchscreen.tap(x, y);
  await expectInOffice(firm, site, (entry) => entry.status, ['open']);
  await expectSynced(page);
  await expect(page.getByRole('img', { name: /with 1 pin$/ })).toBeVisible();
  await expect(entryForm(page)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Place here' })).toBeHidden();
});

test('Delete asks first, and ends once an entry has synced with a photo', async ({
  page,
  firm,
  site,
}) => {
  const open = await firm.addEntry(site);
  await openPlanAs(page, site, open);
  await formButton(page, 'Delete').tap();
  await dialogButton(page, 'Cancel').tap();
  await formButton(page, 'Delete').tap();
  await dialogButton(page, 'Delete').tap();
  await expectInOffice(firm, site, (entry) => entry.id, []);

  await startEntry(page);
  await takePhoto(page, 'Before');
  await expectSynced(page);
  await expect(formButton(page, 'Delete')).toBeDisabled();
  await expect(entryForm(page).getByText(/Only the office can delete/)).toBeAttached();
});

test('a done project is read-only until the office sends an entry back', async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { status: 'finished' });
  await site.technician.api.post(`/projects/${site.project.id}/complete`);
  await openPlanAs(page, site, entry);
  await expect(entryForm(page).getByText(/This project is done/)).toBeVisible();
  await expect(formField(page, 'Note')).not.toBeEditable();
  await expect(entryForm(page).getByRole('button')).toHaveCount(3);

  await firm.planner.api.post(`/entries/${entry.id}/send-back`, { comment: 'Gap at the top' });
  await page.reload();
  await expect(entryForm(page).getByText('Gap at the top')).toBeVisible();
  await takePhoto(page, 'After');
  await expect(entryForm(page).getByText('Gap at the top')).toBeHidden();
});

test('work in hand when the project is completed is held for review', async ({
  page,
  firm,
  site,
}) => {
  await openPlanAs(page, site, await firm.addEntry(site, { status: 'finished' }));
  await formField(page, 'Note').fill('One more thing');
  await site.technician.api.post(`/projects/${site.project.id}/complete`);
  // Returning to the app pulls the news.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(entryForm(page).getByText(/goes to the office for review/)).toBeVisible();
  await saveEntry(page);
  const heldNotes = async () =>
    (await firm.planner.api.get('/held-work')).items.map((item) => item.fields.note);
  await expect.poll(heldNotes).toEqual(['One more thing']);
});

test.describe('a refused entry', () => {
  test.use({ serviceWorkers: 'block' });

  test('shows the reason at its field, and goes up once corrected', async ({
    page,
    firm,
    site,
  }) => {
    // The form and the server share their rules, so the request is spoilt on its way.
    await page.route('**/sync/changes', (route) =>
      route.continue({ postData: route.request().postData().replace('"sizeMm":77', '"sizeMm":0') }),
    );
    await openPlanAs(page, site);
    await startEntry(page);
    await formField(page, 'Size').fill('77');
    await takePhoto(page, 'Before');
    await expect(entryForm(page).getByText('The office did not accept this entry')).toBeVisible();
    await expect(formField(page, 'Size')).toHaveAttribute('aria-invalid', 'true');

    await formField(page, 'Size').fill('80');
    await saveEntry(page);
    await expectInOffice(firm, site, (e) => [e.sizeMm, e.status], [[80, 'before_taken']]);
  });
});

for (const viewport of [PORTRAIT, { width: 390, height: 844 }]) {
  test(`slots, actions and errors need no scrolling at ${viewport.width} wide`, async ({
    page,
    site,
  }) => {
    await page.setViewportSize(viewport);
    await openPlanAs(page, site);
    await startEntry(page, 0.5, 0.5);
    for (const name of ['Take Before photo', 'Take After photo', 'Delete', 'Move pin', 'Save']) {
      await expect(formButton(page, name)).toBeInViewport({ ratio: 0.99 });
      expect((await formButton(page, name).boundingBox()).height).toBeGreaterThanOrEqual(56);
    }

    await formField(page, 'Fire rating').fill('45');
    await formField(page, 'Note').fill('The last field');
    await formButton(page, 'Take Before photo').scrollIntoViewIfNeeded();
    await formButton(page, 'Save').tap();
    await expect(entryForm(page).getByText('Choose 30, 60, 90 or 120')).toBeInViewport();
  });
}
