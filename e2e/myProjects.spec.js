import {
  expectSynced,
  logSeal,
  openPlanAs,
  saveEntry,
  startEntry,
  takePhoto,
} from './support/entry.js';
import {
  expect,
  expectPins,
  expectAccessible,
  signIn,
  test,
  untilHeldOffline,
} from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const cards = (page) => page.getByTestId('project-card');
const statusInOffice = (firm, { project }) =>
  expect.poll(async () => (await firm.planner.api.get(`/projects/${project.id}`)).status);

test('Acceptance check 2: Start work sets the project In progress', async ({
  page,
  firm,
  site,
}) => {
  await signIn(page, site.technician);
  await expect(cards(page)).toContainText('Assigned');
  await expectAccessible(page);
  await cards(page).tap();
  await button(page, 'Start work').tap();
  await expect(button(page, 'Start work')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Back').tap();
  await expect(cards(page)).toContainText('In progress');
  await statusInOffice(firm, site).toBe('in_progress');
});

test('Acceptance check 7: Mark complete waits until every entry is finished', async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { status: 'before_taken' });
  const address = `/projects/${site.project.id}`;
  await signIn(page, site.technician, address);
  await expect(page.getByText('1 entry is not finished yet.')).toBeVisible();
  await expect(button(page, 'Mark complete')).toBeDisabled();

  await button(page, 'Show unfinished pins').tap();
  await page.getByRole('button', { name: entry.label }).tap();
  await takePhoto(page, 'After');
  await saveEntry(page);
  await button(page, 'Back').tap();
  await button(page, 'Mark complete').tap();
  await expect(page.getByText('This project is done')).toBeVisible();
  await statusInOffice(firm, site).toBe('done');
});

test('a refused completion names the entries in the way', async ({ page, firm, site }) => {
  const entry = await firm.addEntry(site, { status: 'finished' });
  await signIn(page, site.technician, `/projects/${site.project.id}`);
  await expect(page.getByText('Ready offline').last()).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Mark complete').tap();
  await expect(page.getByText('This project is done')).toBeVisible();

  await firm.planner.api.post(`/entries/${entry.id}/send-back`, { comment: 'Gap at the top' });
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText(entry.label);
  await expect(button(page, 'Mark complete')).toBeDisabled();
});

test('assignments come and go without a touch, in order of planned date', async ({
  page,
  firm,
  site,
}) => {
  const { api } = firm.planner;
  await api.patch(`/projects/${site.project.id}`, { plannedDate: '2027-03-02' });
  await signIn(page, site.technician);
  await expect(cards(page)).toContainText('Ready offline');

  const fields = {
    title: 'Plant room',
    plannedDate: '2027-03-01',
    technicianId: site.technician.id,
  };
  await firm.addProject(site.building, fields);
  await expect(cards(page)).toHaveCount(2);
  const plantRoom = cards(page).filter({ hasText: 'Plant room' });
  await expect(plantRoom).toContainText('New');
  expect((await plantRoom.boundingBox()).x).toBeLessThan(100);
  await page.getByRole('radio', { name: 'Done 0' }).tap();
  await expect(page.getByText('No projects are done')).toBeVisible();
  await page.getByRole('radio', { name: 'Assigned 2' }).tap();

  await api.patch(`/projects/${site.project.id}`, { technicianId: (await firm.addUser()).id });
  await expect(page.getByText('Riser sealing is no longer assigned to you')).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
});

test('the sync sheet gives a refusal’s reason, and retries or discards it', async ({
  page,
  firm,
  site,
}) => {
  await openPlanAs(page, site);
  await untilHeldOffline(page);
  const refusal = {
    status: 422,
    headers: { 'x-bmf-time': new Date().toISOString() },
    json: { code: 'invalid', message: 'The picture is cut short' },
  };
  await page.context().route(/\/photos(\/after)?$/, (route) => route.fulfill(refusal));
  const kept = await logSeal(page, { x: 0.2, y: 0.3 });
  const discarded = await logSeal(page, { x: 0.4, y: 0.6 });

  await page.getByTestId('sync-badge').last().tap();
  const item = (label) =>
    page.getByTestId('queue-item').filter({ hasText: `${label} · After photo` });
  await expect(item(kept)).toContainText('The picture is cut short');
  await expect(item(kept).locator('img')).toBeVisible();
  await expectAccessible(page);
  await button(item(discarded), 'Discard').tap();
  await button(page.getByRole('dialog', { name: 'Discard this for good?' }), 'Discard').tap();
  await expect(item(discarded)).toBeHidden();

  await button(item(kept), 'Open for correction').tap();
  await expect(page.getByTestId('entry-form')).toContainText(kept);
  await page.getByTestId('sync-badge').last().tap();
  await page.context().unrouteAll();
  await button(item(kept), 'Retry').tap();
  await expect(page.getByText('Everything has reached the office')).toBeVisible();
  await expectSynced(page);
  const { items } = await firm.planner.api.get(`/projects/${site.project.id}/entries`);
  expect(Object.fromEntries(items.map(({ label, status }) => [label, status]))).toEqual({
    [kept]: 'finished',
    [discarded]: 'before_taken',
  });
});

test('a project’s page and its plan agree on the pins, whichever was open when they changed', async ({
  page,
  firm,
  site,
}) => {
  const openFloor = () => page.getByRole('button', { name: 'Ground floor' }).tap();
  await signIn(page, site.technician, `/projects/${site.project.id}`);
  await openFloor();
  await startEntry(page);
  await saveEntry(page);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('1 open', { exact: true })).toBeVisible();

  await firm.addEntry(site, { status: 'finished' });
  await expect(page.getByText('1 finished', { exact: true })).toBeVisible();
  await openFloor();
  await expectPins(page, { open: 1, finished: 1 });
});
