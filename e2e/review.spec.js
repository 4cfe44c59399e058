import { expect, expectAccessible, photoFile, planFile, signIn, test } from './support/index.js';
import {
  answerPrompt,
  expectPictures,
  logbookAddress,
  logbookCard,
  press,
} from './support/logbook.js';

const steps = (page) => page.getByTestId('timeline-step');
const read = (firm, { id }, part = '') => firm.planner.api.get(`/entries/${id}${part}`);

test("a correction keeps the earlier value, and a technician's edit made meanwhile", async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { status: 'finished', material: 'Mortar', sizeMm: 110 });
  await signIn(page, firm.planner, `/entries/${entry.id}`);
  await press(page, 'Correct details');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Material' }).fill('Batt');
  await dialog.getByRole('textbox', { name: 'Fire rating' }).fill('45');
  await press(dialog, 'Save');
  await expect(dialog.getByText('Choose 30, 60, 90 or 120')).toBeVisible();
  await expectAccessible(page);

  const edit = { projectId: site.project.id, updatedAt: new Date().toISOString(), sizeMm: 160 };
  await site.technician.api.put(`/entries/${entry.id}`, edit);
  await expect(page.getByText('110 → 160')).toBeAttached();
  await dialog.getByRole('radio', { name: '90' }).click();
  await press(dialog, 'Save');
  await expect(dialog).toBeHidden();

  expect(await read(firm, entry)).toMatchObject({
    material: 'Batt',
    fireRatingMin: 90,
    sizeMm: 160,
  });
  await expect(steps(page).last()).toContainText(/First Planner.*60 → 90.*Material: Mortar → Batt/);
  await expectAccessible(page);
});

test('sending back reopens a done project, and the history keeps every photo', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  const entry = await firm.addEntry(site, { status: 'finished' });
  const retake = [{ capturedAt: new Date().toISOString() }, await photoFile({ seed: 99 })];
  await site.technician.api.upload(`/entries/${entry.id}/photos/before`, ...retake);
  await site.technician.api.post(`/projects/${site.project.id}/complete`);

  await signIn(page, firm.planner, `/entries/${entry.id}`);
  await expect(page.getByText('This project is done.')).toBeVisible();
  await press(page, 'Send back');
  await press(page.getByRole('dialog'), 'Send back');
  await expect(page.getByText('Enter a comment')).toBeVisible();
  await answerPrompt(page, { text: 'Gap at the top', button: 'Send back' });

  await expect(steps(page)).toHaveText([
    /Logged the entry.*First Technician/,
    /Added the Before photo/,
    /Added the After photo/,
    /Added the Before photo/,
    /Sent it back.*First Planner.*Gap at the top/,
  ]);
  await expect(page.getByText('No After photo yet')).toBeVisible();
  expect((await firm.planner.api.get(`/projects/${site.project.id}`)).status).toBe('in_progress');

  const fullSize = page.waitForResponse((reply) => reply.url().endsWith(entry.beforePhotoUrl));
  await press(steps(page).nth(1), 'View this Before photo');
  expect((await fullSize).status()).toBe(200);
  await expectPictures(page.getByRole('dialog'), 1);

  const tablet = await openAs(site.technician, { address: logbookAddress(site) });
  await expect(logbookCard(tablet, entry)).toContainText(/Before taken.*Sent back/);
  await logbookCard(tablet, entry).click();
  await expect(tablet.getByText('Gap at the top', { exact: true })).toBeVisible();
});

test('a delete needs a reason, and a done project must be reopened first', async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { status: 'finished' });
  await site.technician.api.post(`/projects/${site.project.id}/complete`);
  await signIn(page, firm.planner, logbookAddress(site));
  await logbookCard(page, entry).click();
  await press(page, 'Reopen project');
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('Give a reason')).toBeVisible();
  await answerPrompt(page, { text: 'Logged twice', button: 'Delete' });

  await expect(page.getByText('No entries yet')).toBeVisible();
  const { items } = await read(firm, entry, '/history');
  expect(items.at(-1)).toMatchObject({ kind: 'deleted', comment: 'Logged twice' });
});

test('a pin placed on an earlier drawing is marked until a planner confirms it', async ({
  page,
  firm,
  site,
}) => {
  const revisions = `/floor-plans/${site.plan.id}/revisions`;
  const { revision } = await firm.planner.api.upload(
    revisions,
    {},
    await planFile({ width: 1800 }),
  );
  await firm.planner.api.post(`${revisions}/${revision}/apply`);
  const entry = await firm.addEntry(site, { planRevision: site.plan.revision });

  await signIn(page, firm.planner, logbookAddress(site));
  await logbookCard(page, entry).getByText('Check pin').click();
  await press(page, 'Confirm pin');
  await expect(steps(page).last()).toContainText('Pin: confirmed');
  await page.goBack();
  await expect(logbookCard(page, entry)).not.toContainText('Check pin');
});
