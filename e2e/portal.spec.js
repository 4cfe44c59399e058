import { expect, expectAccessible, signIn, test } from './support/index.js';
import {
  addClient,
  expectLabels,
  expectPictures,
  logbookCard,
  logbookCards,
  press,
} from './support/logbook.js';

// The promise is 15 seconds, so these waits are the requirement and not a guess at a speed.
const LIVE = { timeout: 15_000 };

test("Acceptance check 8: a client sees only their own organisation's buildings", async ({
  page,
  firm,
  site,
}) => {
  await firm.addBuilding(site.organisation, { name: 'Mill Annexe' });
  const rival = await firm.addOrganisation({ name: 'Southbank Homes' });
  const foreign = await firm.addBuilding(rival, { name: 'Quay Tower' });
  const client = await addClient(firm, site);

  await signIn(page, client);
  await expect(page.getByTestId('building-card')).toHaveText([/^Mill Annexe/, /^Mill House/]);
  expect((await client.api.send('GET', `/buildings/${foreign.id}`)).status).toBe(404);

  await page.goto(`/buildings/${foreign.id}`);
  await expect(page.getByText('This is not here any more, or is not yours to see')).toBeVisible();
  await expect(page.getByText('Quay Tower')).toHaveCount(0);
});

test('the dashboard and an open logbook show new work within 15 seconds', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  const client = await addClient(firm, site);
  await signIn(page, client);
  const card = page.getByTestId('building-card');
  await expect(card).toContainText('No logbook activity yet');
  const logbook = await openAs(client, { address: `/buildings/${site.building.id}/logbook` });
  await expect(logbook.getByText('No entries yet')).toBeVisible();

  await firm.addMaintenanceItem(site.building);
  const entry = await firm.addEntry(site, { status: 'finished' });
  await Promise.all([
    expect(card).toContainText(`${entry.label} · Finished · Riser sealing`, LIVE),
    expect(logbookCard(logbook, entry)).toContainText('Finished', LIVE),
  ]);
  await expect(card.getByRole('img', { name: '1 Overdue' })).toBeVisible();
  await expectAccessible(page);
});

test("a building's logbook covers its projects, and a client only reads", async ({
  page,
  firm,
  site,
}) => {
  const first = await firm.addEntry(site, { status: 'finished', note: '<b>Tight</b> fit' });
  const project = await firm.addProject(site.building, {
    title: 'Plant room',
    technicianId: site.technician.id,
  });
  await firm.addProject(site.building, { title: 'Secret draft' });
  const second = await firm.addEntry({ ...site, project });

  await signIn(page, await addClient(firm, site));
  await page.getByText('Mill House').click();
  await page.getByRole('tab', { name: 'Logbook' }).click();
  await expectLabels(logbookCards(page), [second, first]);
  await expect(logbookCard(page, second)).toContainText('Plant room');
  await expect(page.getByText('Secret draft')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'File under Documents' })).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('combobox', { name: 'Project' }).selectOption({ label: 'Riser sealing' });
  await page.reload();
  await expectLabels(logbookCards(page), [first]);

  await logbookCard(page, first).click();
  await expect(page.getByText('<b>Tight</b> fit')).toBeVisible();
  await expectPictures(page.getByRole('button', { name: /^View (Before|After) photo/ }), 2);
  await expect(page.getByRole('heading', { name: 'History' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Delete|Correct|Send back/ })).toHaveCount(0);
  await expectAccessible(page);

  await page.goBack();
  await page.getByRole('combobox', { name: 'Project' }).selectOption({ label: 'All projects' });
  await press(page, 'Floor plan');
  const choices = page.getByRole('dialog', { name: 'Which project?' });
  await choices
    .getByRole('button', { name: /^Plant room.*In progress · \d of 1 finished/ })
    .click();
  await expect(page).toHaveURL(new RegExp(`/projects/${project.id}/plan`));
});

test('the dashboard says when it is empty, and when it cannot load', async ({ page, firm }) => {
  const client = await addClient(firm, { organisation: await firm.addOrganisation() });
  await page.route('**/api/buildings*', (route) => route.abort());
  await signIn(page, client);
  await expect(page.getByText('This could not be loaded')).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('No buildings yet')).toBeVisible();
});
