import { expect, expectAccessible, signIn, test, untilHeldOffline } from './support/index.js';
import {
  downloadFrom,
  expectLabels,
  expectPictures,
  logbookAddress,
  logbookCard,
  logbookCards,
  press,
} from './support/logbook.js';

/** A finished and an open entry on the ground floor, then a finished one upstairs. */
async function addWork(firm, site) {
  const upstairs = await firm.addPlan(site.building, { floorLabel: 'Level 1' });
  return {
    upstairs,
    finished: await firm.addEntry(site, { status: 'finished' }),
    open: await firm.addEntry(site),
    above: await firm.addEntry({ ...site, plan: upstairs }, { status: 'finished' }),
  };
}

const chooseStatus = (page, name) => page.getByRole('radio', { name }).click();
const chooseFloor = (page, label) =>
  page.getByRole('combobox', { name: 'Floor' }).selectOption({ label });

test('the logbook filters by floor, status and label, and its address keeps them', async ({
  page,
  firm,
  site,
}) => {
  const { finished, open, above } = await addWork(firm, site);
  const photos = [];
  page.on('request', (request) => photos.push(...(request.url().match(/photos\/.*/) ?? [])));
  await signIn(page, firm.planner, logbookAddress(site));
  const cards = logbookCards(page);
  await expectLabels(cards, [above, open, finished]);
  await expect(logbookCard(page, above)).toContainText('Level 1 · First Technician');
  await expectPictures(cards, 4);
  expect(photos.filter((path) => !path.endsWith('/thumbnail'))).toEqual([]);
  await expectAccessible(page);

  await chooseStatus(page, 'Finished');
  await expectLabels(cards, [above, finished]);
  await chooseFloor(page, 'Ground floor');
  await expectLabels(cards, [finished]);
  await page.reload();
  await expectLabels(cards, [finished]);
  await expect(page.getByRole('radio', { name: 'Finished' })).toBeChecked();

  const search = page.getByRole('searchbox', { name: 'Search by label' });
  await search.fill(open.label.toLowerCase().replace('-0', ' '));
  await expect(page.getByText('No entries match')).toBeVisible();
  await chooseStatus(page, 'All');
  await expectLabels(cards, [open]);

  await chooseFloor(page, 'Level 1');
  await press(page, 'Clear filters');
  await expectLabels(cards, [above, open, finished]);
  await expect(search).toHaveValue('');
});

test('the office sees that a photo is still uploading', async ({ page, firm, site }) => {
  const entry = await firm.addEntry(site, { status: 'before_taken' });
  await site.technician.api.put('/sync/report', {
    readyProjectIds: [site.project.id],
    waiting: 1,
    waitingByProject: { [site.project.id]: 1 },
    waitingPhotos: [{ entryId: entry.id, slot: 'after' }],
  });
  await signIn(page, firm.planner, logbookAddress(site));
  await expect(logbookCard(page, entry)).toContainText('Photo still uploading');
});

test("a technician's logbook opens offline, and the history waits for a signal", async ({
  page,
  context,
  firm,
  site,
}) => {
  const { finished, open, above } = await addWork(firm, site);
  await signIn(page, site.technician, logbookAddress(site));
  // A tablet keeps the thumbnails of others' finished work once it has shown them.
  await expectPictures(logbookCards(page), 4);
  await untilHeldOffline(page);
  await context.setOffline(true);
  await page.reload();
  await expectLabels(logbookCards(page), [above, open, finished]);
  await expectPictures(logbookCards(page), 4);
  await expect(page.getByRole('button', { name: 'Report PDF' })).toBeDisabled();
  await expectAccessible(page);

  await logbookCard(page, finished).click();
  await expect(page.getByText('The history shows when there is a signal.')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Added the After photo')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Correct details' })).toHaveCount(0);
});

test('the CSV, the report and the filed report follow the filters', async ({
  page,
  firm,
  site,
}) => {
  const { finished, open, above, upstairs } = await addWork(firm, site);
  await signIn(page, firm.planner, `${logbookAddress(site)}?status=finished`);

  const csv = await downloadFrom(page, () => press(page, 'CSV'));
  expect(csv.name).toBe('Riser sealing.csv');
  const isListed = ({ label }) => csv.buffer.includes(label);
  expect([finished, open, above].map(isListed)).toEqual([true, false, true]);

  await chooseFloor(page, 'Level 1');
  const reply = page.waitForResponse(/report\.pdf/);
  const report = await downloadFrom(page, () => press(page, 'Report PDF'));
  expect((await reply).url()).toContain(upstairs.id);
  expect((await reply).headers()['x-bmf-entries']).toBe('1');
  expect(report.name).toBe('Riser sealing.pdf');
  expect(report.buffer.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);

  await press(page, 'File under Documents');
  await expect(page.getByRole('dialog')).toContainText('only the entries that match');
  await press(page, 'File report');
  await expect(page.getByText('Report filed under Documents')).toBeVisible();
  const { items } = await firm.planner.api.get(`/documents?buildingId=${site.building.id}`);
  expect(items).toMatchObject([
    { category: 'report', title: expect.stringContaining('part of the logbook') },
  ]);
});

test('a report shows its progress, can be cancelled, and says when it fails', async ({
  page,
  firm,
  site,
}) => {
  await signIn(page, firm.planner, logbookAddress(site));
  const asked = [];
  await page.route(/report\.pdf/, (route) => asked.push(route));

  await press(page, 'Report PDF');
  await expect(page.getByRole('progressbar', { name: 'Making the report' })).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Report PDF');
  await expect.poll(() => asked.length).toBe(2);
  await expect(page.getByText('no connection', { exact: true })).toHaveCount(0);

  await asked[1].abort();
  await expect(page.getByText('no connection', { exact: true })).toBeVisible();
});
