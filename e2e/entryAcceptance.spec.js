import {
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
import { expect, expectAccessible, test, untilHeldOffline } from './support/index.js';
import { expectPins, pinLayer } from './support/plan.js';

async function expectPin(page, status, colour) {
  await expectPins(page, { [status]: 1 });
  await expect(pinLayer(page, status)).toHaveAttribute('fill', colour);
}

test('Acceptance check 4: After needs Before', async ({ page, firm, site }) => {
  await openPlanAs(page, site, await firm.addEntry(site));
  await expect(formButton(page, 'Take After photo')).toBeDisabled();
  await expect(formButton(page, 'Choose After photo from library')).toBeHidden();
  await expectAccessible(page);

  await takePhoto(page, 'Before');
  await expectPin(page, 'before_taken', '#FF9800');
  await expect(formButton(page, 'Take After photo')).toBeEnabled();
  await expectInOffice(firm, site, (entry) => entry.status, ['before_taken']);
});

test('Acceptance check 5: finish an entry', async ({ page, firm, site }) => {
  await openPlanAs(page, site, await firm.addEntry(site, { status: 'before_taken' }));
  await takePhoto(page, 'After');
  await expectPin(page, 'finished', '#4CAF50');
  const [{ finishedAt, afterPhoto }] = await expectInOffice(firm, site, (e) => e.status, [
    'finished',
  ]);
  expect(Date.parse(finishedAt)).not.toBeNaN();
  expect(finishedAt).toBe(afterPhoto.attachedAt);
  await expectAccessible(page);
});

test('Acceptance check 6: offline work', async ({ page, context, firm, site, openAs }) => {
  await openPlanAs(page, site);
  await untilHeldOffline(page);
  await context.setOffline(true);

  const label = await logSeal(page);
  const badge = page.getByTestId('sync-badge').last();
  await expect(badge).toContainText('2 pending');
  await page.reload();
  await expect(badge).toContainText('2 pending');
  await expectPin(page, 'finished', '#4CAF50');
  await expectInOffice(firm, site, (entry) => entry.label, []);

  await context.setOffline(false);
  await expectSynced(page, { timeout: 60_000 });
  const office = await openAs(firm.planner, { address: `/projects/${site.project.id}/logbook` });
  await office.getByText(label).click();
  for (const name of ['Before photo', 'After photo']) {
    await expect(
      office.getByRole('button', { name: `View ${name}` }).locator('img'),
    ).toHaveJSProperty('naturalWidth', 1600);
  }
});

test('Acceptance check 12: field validation', async ({ page, firm, site }) => {
  await openPlanAs(page, site);
  await startEntry(page);
  await formField(page, 'Fire rating').fill('45');
  await formButton(page, 'Save').tap();
  await expect(entryForm(page).getByText('Choose 30, 60, 90 or 120')).toBeVisible();
  await expect(formField(page, 'Fire rating')).toHaveValue('45');
  await expect(entryForm(page).getByText('New entry')).toBeVisible();

  await entryForm(page).getByRole('radio', { name: '90' }).tap();
  await saveEntry(page);
  await expectInOffice(firm, site, (entry) => entry.fireRatingMin, [90]);
});
