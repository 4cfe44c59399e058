import { expectSynced, formField, saveEntry, takePhoto } from './support/entry.js';
import { expect, expectAccessible, planAddress, signIn, test } from './support/index.js';
import {
  acceptAll,
  allBy,
  authorsInLogbook,
  goUnderground,
  heldCards,
  logSeals,
  resurface,
} from './support/lateWork.js';
import {
  answerPrompt,
  expectLabels,
  expectPictures,
  logbookAddress,
  logbookCard,
  press,
} from './support/logbook.js';

const INBOX = { address: '/held-work' };

const assign = ({ planner }, { project }, { id }) =>
  planner.api.post('/projects/assign', { ids: [project.id], technicianId: id });
const setActive = ({ planner }, { id }, active) => planner.api.patch(`/users/${id}`, { active });
const statusOf = async ({ planner }, { project }) =>
  (await planner.api.get(`/projects/${project.id}`)).status;

/** The technician logs seals out of signal, is deactivated, and is signed out on reconnecting. */
async function leaveWithWork(tablet, firm, site) {
  await goUnderground(tablet, site);
  const labels = await logSeals(tablet, 2);
  await setActive(firm, site.technician, false);
  await tablet.context().setOffline(false);
  await expect(
    tablet.getByText('First Technician has 4 items waiting on this device'),
  ).toBeVisible();
  return labels;
}

test('ten seals logged offline survive a reassignment, each under the right name', async ({
  page: tabletA,
  firm,
  site,
  openAs,
}) => {
  test.slow();
  const { technician: first, project, plan } = site;
  const second = await firm.addUser({ name: 'Second Technician' });
  const inherited = await firm.addEntry(site, { status: 'before_taken', x: 0.85 });
  await goUnderground(tabletA, site);
  const labels = await logSeals(tabletA, 10);
  await expect(tabletA.getByTestId('sync-badge').last()).toContainText('20 pending');

  const office = await openAs(firm.planner, { address: `/projects/${project.id}` });
  await press(office, 'Reassign');
  await office.getByRole('radio', { name: 'Second Technician' }).click();
  await press(office.getByRole('dialog'), 'Reassign');
  await expect(office.getByRole('main').getByText('Assigned to Second Technician')).toBeVisible();

  const tabletB = await openAs(second, { address: planAddress(site, { entryId: inherited.id }) });
  await takePhoto(tabletB, 'After');
  await saveEntry(tabletB);
  await expectSynced(tabletB);

  await resurface(tabletA);
  await expect(tabletA.getByText('Riser sealing is no longer assigned to you')).toBeVisible();
  await expect(tabletA.getByText('No projects assigned yet')).toBeVisible();

  await press(office, '10 entries held for review');
  const card = heldCards(office).filter({ hasText: labels[0] });
  await expect(card).toContainText(/Project was reassigned.*First Technician.*New entry/);
  await expect(card.getByRole('img', { name: 'The pin on Ground floor' })).toBeVisible();
  await expectPictures(card, 3);
  await expectAccessible(office);
  await acceptAll(office, 10);
  await expect(office.getByRole('button', { name: /held for review/ })).toHaveCount(0);

  expect(await authorsInLogbook(firm, site)).toEqual({
    ...allBy(first, labels),
    [inherited.label]: [first.name, first.name, second.name],
  });
  await tabletB.goto(logbookAddress(site));
  await expect(logbookCard(tabletB, { label: labels[9] })).toContainText('First Technician');

  const { items } = await firm.planner.api.get(`/projects/${project.id}/entries`);
  const photoUrls = items.flatMap((entry) => [entry.beforePhotoUrl, entry.afterPhotoUrl]);
  for (const path of [`/projects/${project.id}`, plan.imageUrl, ...photoUrls]) {
    expect((await first.api.send('GET', path)).status, path).toBe(404);
  }
  await tabletA.goto(planAddress(site));
  await expect(
    tabletA.getByText('This is not here any more, or is not yours to see'),
  ).toBeVisible();
});

test('work that arrives after Done is held, and accepting it reopens the project', async ({
  page: tablet,
  firm,
  site,
  openAs,
}) => {
  const earlier = await firm.addEntry(site, { status: 'finished', x: 0.85 });
  await goUnderground(tablet, site);
  const labels = await logSeals(tablet, 2);
  await site.technician.api.post(`/projects/${site.project.id}/complete`);
  await resurface(tablet);
  expect(await statusOf(firm, site)).toBe('done');

  const office = await openAs(firm.planner, INBOX);
  await expect(heldCards(office).first()).toContainText(/Project was done.*reopens the project/);
  await acceptAll(office, 2);
  expect(await statusOf(firm, site)).toBe('in_progress');
  expect(await authorsInLogbook(firm, site)).toEqual(
    allBy(site.technician, [earlier.label, ...labels]),
  );
});

test('work on an entry that a planner deleted is held, and accepting restores it', async ({
  page: tablet,
  firm,
  site,
  openAs,
}) => {
  const entry = await firm.addEntry(site, { status: 'before_taken' });
  await goUnderground(tablet, site, { entryId: entry.id });
  await formField(tablet, 'Material').fill('Mortar');
  await takePhoto(tablet, 'After');
  await saveEntry(tablet);
  await firm.planner.api.delete(`/entries/${entry.id}?reason=Duplicate`);
  await resurface(tablet);

  const office = await openAs(firm.planner, INBOX);
  await expect(heldCards(office)).toContainText(/Entry was deleted.*Mortar.*restores the entry/);
  await press(office, `Accept ${entry.label}`);
  await expect(office.getByText('Nothing is held')).toBeVisible();
  expect(await authorsInLogbook(firm, site)).toEqual(allBy(site.technician, [entry.label]));

  await office.goto(`/entries/${entry.id}`);
  await expect(office.getByTestId('timeline-step').last()).toContainText(
    /Added the After photo.*First Technician.*accepted by First Planner/,
  );
});

test('work left by a deactivated technician goes up once they are reactivated', async ({
  page: tablet,
  firm,
  site,
}) => {
  const labels = await leaveWithWork(tablet, firm, site);
  await setActive(firm, site.technician, true);
  await signIn(tablet, site.technician);
  await expectSynced(tablet);
  expect(await authorsInLogbook(firm, site)).toEqual(allBy(site.technician, labels));
});

test("a planner who signs in on a leaver's tablet hands the work in", async ({
  page: tablet,
  firm,
  site,
}) => {
  const labels = await leaveWithWork(tablet, firm, site);
  await signIn(tablet, firm.planner);
  const offer = tablet.getByText('First Technician has 4 unsent items on this device');
  await expect(offer).toBeVisible();
  await press(tablet, 'Hand in');
  await expect(offer).toBeHidden();

  await press(tablet, '2 entries held for review');
  await expect(heldCards(tablet).first()).toContainText(
    /Handed in from a tablet.*First Technician/,
  );
  await acceptAll(tablet, 2);
  expect(await authorsInLogbook(firm, site)).toEqual(allBy(site.technician, labels));
});

test('assigning from A to B and back leaves A with everything', async ({
  page: tablet,
  firm,
  site,
  openAs,
}) => {
  const second = await firm.addUser({ name: 'Second Technician' });
  const first = await firm.addEntry(site, { status: 'finished', x: 0.85 });
  await goUnderground(tablet, site);
  const [late] = await logSeals(tablet, 1);
  await assign(firm, site, second);
  const bySecond = await firm.addEntry({ ...site, technician: second }, { status: 'finished' });
  await resurface(tablet);
  await expect(tablet.getByText('No projects assigned yet')).toBeVisible();

  await assign(firm, site, site.technician);
  await acceptAll(await openAs(firm.planner, INBOX), 1);
  await tablet.getByText('Ready offline').click();
  await press(tablet, 'Logbook');
  const cards = tablet.getByTestId('logbook-card');
  await expectLabels(cards, [bySecond, { label: late }, first]);
  await expectPictures(cards, 6);
  expect(await authorsInLogbook(firm, site)).toEqual({
    ...allBy(site.technician, [first.label, late]),
    ...allBy(second, [bySecond.label]),
  });
});

test('a held edit shows what it changes, and discarding needs a reason', async ({
  page: office,
  firm,
  site,
}) => {
  const entries = [];
  for (let n = 0; n < 3; n += 1) entries.push(await firm.addEntry(site, { material: 'Mortar' }));
  await assign(firm, site, await firm.addUser({ name: 'Second Technician' }));
  for (const { id, projectId } of entries) {
    const edit = { projectId, updatedAt: new Date().toISOString(), material: 'Batt' };
    await site.technician.api.put(`/entries/${id}`, edit);
  }

  await signIn(office, firm.planner, INBOX.address);
  await expect(heldCards(office).first()).toContainText('Material: Mortar → Batt');
  for (const { label } of entries.slice(0, 2)) {
    await office.getByRole('checkbox', { name: `Select ${label}` }).click();
  }
  await press(office, 'Discard 2');
  await press(office.getByRole('dialog'), 'Discard');
  await expect(office.getByText('Give a reason')).toBeVisible();
  await expectAccessible(office);
  await answerPrompt(office, { text: 'A colleague redid these', button: 'Discard' });

  await expectLabels(heldCards(office), [entries[2]]);
  await press(office, `Accept ${entries[2].label}`);
  await expect(office.getByText('Nothing is held')).toBeVisible();
  const { items } = await firm.planner.api.get(`/projects/${site.project.id}/entries`);
  expect(items.map(({ material }) => material)).toEqual(['Mortar', 'Mortar', 'Batt']);
});
