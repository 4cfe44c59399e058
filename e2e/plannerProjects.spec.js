import { expect, expectAccessible, signIn, test } from './support/index.js';
import {
  button,
  cards,
  dialog,
  expectTitle,
  field,
  fill,
  fillAndSave,
  fromToday,
  openSection,
  reportTablet,
  textsInOrder,
  words,
} from './support/office.js';

const buildingField = (page) => page.getByRole('button', { name: 'Building:' });
const option = (page, name) => page.getByRole('radio', { name });
const stored = (firm, { id }) => firm.planner.api.get(`/projects/${id}`);

/** The list's headings and project titles, from top to bottom. */
async function expectRows(page, starts) {
  const rows = cards(page, 'project').or(page.getByRole('heading', { level: 2 }));
  await expect.poll(() => textsInOrder(rows)).toEqual(starts.map(expect.stringContaining));
}

/** Besides the site's own undated project: one late, one for today and a draft. */
async function addWeek(firm, site) {
  const second = await firm.addUser({ name: 'Second Technician' });
  const depot = await firm.addBuilding(site.organisation, { name: 'Depot', city: 'York' });
  const add = (building, title, technician, plannedDate) =>
    firm.addProject(building, { title, technicianId: technician?.id, plannedDate });
  return {
    second,
    late: await add(site.building, 'Plant room', site.technician, fromToday(-2)),
    today: await add(depot, 'Cable trays', second, fromToday(0)),
    draft: await add(depot, 'Survey'),
  };
}

test('projects are grouped, filtered and searched, and the address keeps the view', async ({
  page,
  firm,
  site,
}) => {
  const { second } = await addWeek(firm, site);
  await firm.addEntry(site, { status: 'finished' });
  await firm.addEntry(site);
  await signIn(page, firm.planner);
  await expectRows(page, [
    ...['Late', 'Plant room'],
    ...['Today', 'Cable trays'],
    ...['No planned date', 'Riser sealing', 'Survey'],
  ]);
  await expect(cards(page, 'project', 'Late')).toHaveText([/Plant room/]);
  await expect(cards(page, 'project', 'Needs someone')).toHaveText([/Survey/]);
  await expect(cards(page, 'project', 'Riser sealing')).toContainText('1 of 2 finished');

  await fill(page, { 'Group by': { label: 'Technician' } });
  await expectRows(page, [
    ...['No technician', 'Survey'],
    ...['First Technician', 'Plant room', 'Riser sealing'],
    ...['Second Technician', 'Cable trays'],
  ]);
  await fill(page, { 'Search projects': 'york' });
  await option(page, 'Assigned').click();
  await expectRows(page, ['Second Technician', 'Cable trays']);

  await cards(page, 'project').getByText('Cable trays').click();
  await expectTitle(page, 'Cable trays');
  await page.goBack();
  await page.reload();
  await expect(field(page, 'Search projects')).toHaveValue('york');
  await expectRows(page, ['Second Technician', 'Cable trays']);

  await option(page, 'Done').click();
  await button(page, 'Clear filters').click();
  await expect(field(page, 'Search projects')).toHaveValue('');
  await expect(cards(page, 'project')).toHaveCount(4);
  await page.getByRole('checkbox', { name: 'Needs someone' }).click();
  await expectRows(page, ['No technician', 'Survey']);

  await page.goto(`/projects?technicianId=${second.id}&status=nonsense`);
  await expect(field(page, 'Technician')).toHaveValue(second.id);
  await expectRows(page, ['Today', 'Cable trays']);
});

async function scrollUntil(page, distance, title) {
  await page.mouse.move(600, 500);
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(cards(page, 'project', title)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

test('a long list loads as it is scrolled, and polls only the page in view', async ({
  page,
  firm,
  site,
}) => {
  const jobs = [];
  for (let day = 1; day <= 320; day += 1) {
    const fields = { title: `Job ${day}.`, plannedDate: fromToday(day) };
    jobs.push(await firm.addProject(site.building, fields));
  }
  const rename = ({ id }, title) => firm.planner.api.patch(`/projects/${id}`, { title });
  await signIn(page, firm.planner);
  await scrollUntil(page, 9000, 'Job 320.');
  await page.waitForResponse(/api\/held-work\/count/);

  const cursors = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/api/projects') cursors.add(searchParams.get('after'));
  });
  await rename(jobs[0], 'Renamed at the top');
  await rename(jobs[319], 'Renamed at the end');
  await expect(cards(page, 'project', 'Renamed at the end')).toBeVisible();
  expect([...cursors]).toEqual([expect.any(String)]);
  await scrollUntil(page, -90_000, 'Renamed at the top');
});

test('a heading ticks its whole group, beyond the rows that have loaded', async ({
  page,
  firm,
  site,
}) => {
  for (let job = 0; job < 230; job += 1) {
    await firm.addProject(site.building, { plannedDate: fromToday(-3) });
  }
  await signIn(page, firm.planner);
  await page.getByRole('checkbox', { name: 'Select the group Late' }).click();
  await expect(words(page, '230 selected')).toBeVisible();
  await button(page, 'Assign selected').click();
  await option(page, 'First Technician').click();
  await button(dialog(page), 'Assign').click();
  await expect(button(page, 'Assign selected')).toBeHidden();
  expect((await firm.planner.api.get('/projects?unassigned=true')).items).toEqual([]);
});

test('many projects are assigned at once, with a warning from the tablet they leave', async ({
  page,
  firm,
  site,
}) => {
  const { second, late, today, draft } = await addWeek(firm, site);
  await reportTablet(site, 3);
  await signIn(page, firm.planner);
  await page.getByRole('checkbox', { name: 'Select the group No planned date' }).click();
  await page.getByRole('checkbox', { name: 'Select Plant room' }).press('Space');
  await expect(words(page, '3 selected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Assign selected').click();

  await expect(dialog(page)).toContainText("First Technician's tablet last synced");
  await expect(dialog(page)).toContainText(
    '1 of the 2 projects ready offline. 3 items were waiting',
  );
  await button(dialog(page), 'Reassign').click();
  await expect(dialog(page)).toContainText('Choose a technician');
  await option(page, 'Second Technician 1 open project').click();
  await button(dialog(page), 'Reassign').click();

  await expect(cards(page, 'project', 'Second Technician')).toHaveCount(4);
  await expect(button(page, 'Assign selected')).toBeHidden();
  for (const project of [site.project, late, today, draft]) {
    expect(await stored(firm, project)).toMatchObject({
      technicianId: second.id,
      status: 'assigned',
    });
  }
});

test('a ticked project that a filter hides is left alone', async ({ page, firm, site }) => {
  const { second, late, draft } = await addWeek(firm, site);
  await signIn(page, firm.planner);
  await page.getByRole('checkbox', { name: 'Select Plant room' }).click();
  await page.getByRole('checkbox', { name: 'Select Survey' }).click();
  await option(page, 'Draft').click();
  await expect(words(page, '1 selected')).toBeVisible();
  await button(page, 'Assign selected').click();
  await option(page, 'Second Technician').click();
  await button(dialog(page), 'Assign').click();
  await expect(words(page, 'No projects match')).toBeVisible();
  expect((await stored(firm, draft)).technicianId).toBe(second.id);
  expect((await stored(firm, late)).technicianId).toBe(site.technician.id);
});

test('a project shows whether it has arrived, and who reassigned it', async ({
  page,
  firm,
  site,
}) => {
  await firm.addUser({ name: 'Second Technician' });
  await firm.addEntry(site);
  await reportTablet(site, 2);
  await signIn(page, firm.planner, `/projects/${site.project.id}`);
  await expect(page.getByRole('main')).toContainText(/Ready offline.*Waiting then2 items/);

  await button(page, 'Reassign').click();
  await expect(dialog(page)).toContainText(
    'It had the project ready offline. 2 items were waiting',
  );
  // Work has started, so Nobody is not on offer.
  await expect(dialog(page).getByRole('radio')).toHaveText([/Second Technician/]);
  await option(page, 'Second Technician').click();
  await button(dialog(page), 'Reassign').click();

  await expect(page.getByRole('main')).toContainText(/Not arrived yet.*Never.*In progress/);
  await expect(page.getByTestId('assignment')).toHaveText([
    /Assigned to Second TechnicianBy First Planner, \d/,
    /Assigned to First TechnicianBy First Planner, \d/,
  ]);
});

test('two planners who edit different fields of one project both keep their change', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  const second = await firm.addUser({ name: 'Second Technician' });
  const address = `/project-form/${site.project.id}`;
  const colleague = await openAs(await firm.addUser({ role: 'planner' }), { address });
  await signIn(page, firm.planner, address);
  await fill(page, { Title: 'Riser sealing, east core', 'Planned date': '2031-03-04' });
  await fill(colleague, { Instructions: 'Bring a ladder.', Technician: { value: second.id } });
  await expect(words(colleague, "First Technician's tablet has never synced")).toBeVisible();

  for (const planner of [colleague, page]) {
    await button(planner, 'Save').click();
    await expectTitle(planner, 'Projects');
  }
  expect(await stored(firm, site.project)).toMatchObject({
    title: 'Riser sealing, east core',
    plannedDate: '2031-03-04',
    instructions: 'Bring a ladder.',
    technicianId: second.id,
  });
});

test('a form keeps a technician who is not listed, and the building that it was opened from', async ({
  page,
  firm,
  site,
}) => {
  await firm.addUser({ name: 'Second Technician' });
  await firm.planner.api.patch(`/users/${site.technician.id}`, { active: false });
  await signIn(page, firm.planner, `/project-form/${site.project.id}`);
  await expect(field(page, 'Technician')).toContainText(
    /First Technician · not active.*Second Technician/,
  );
  await fillAndSave(page, { Title: 'Risers' });
  await expect(cards(page, 'project', 'Risers')).toContainText('First Technician');

  const annexe = await firm.addBuilding(site.organisation, { name: 'Annexe' });
  await openSection(page, 'Organisations');
  await cards(page, 'organisation').click();
  await cards(page, 'building', 'Annexe').click();
  await openSection(page, 'Projects');
  await button(page, 'New project').click();
  await expect(buildingField(page)).toContainText('Annexe, Leeds');
  await fillAndSave(page, { Title: 'Survey' });
  await expectTitle(page, 'Survey');
  const { items } = await firm.planner.api.get(`/projects?buildingId=${annexe.id}`);
  expect(items).toMatchObject([{ title: 'Survey' }]);
});

test('a building past the first page is found by a search', async ({ page, firm, site }) => {
  const add = (name) => firm.addBuilding(site.organisation, { name });
  await Promise.all(Array.from({ length: 100 }, (_, n) => add(`Block ${n}`)));
  const wharf = await add('Wharf Court');
  await signIn(page, firm.planner, '/project-form');
  await fillAndSave(page, { Title: 'Survey' });
  await expect(words(page, 'Choose a building')).toBeVisible();

  await buildingField(page).tap();
  await expect(field(page, 'Search buildings')).toBeFocused();
  await fill(page, { 'Search buildings': 'lighthouse' });
  await expect(dialog(page)).toContainText('No buildings match');
  await fill(page, { 'Search buildings': 'wharf' });
  await expect(page.getByTestId('building-row')).toHaveText([/Wharf Court/]);
  await page.getByTestId('building-row').tap();
  await expect(words(page, 'Choose a building')).toBeHidden();
  await button(page, 'Save').tap();
  await expectTitle(page, 'Survey');
  const { items } = await firm.planner.api.get(`/projects?buildingId=${wharf.id}`);
  expect(items).toMatchObject([{ title: 'Survey' }]);
});

test('a draft can be deleted until it has been assigned', async ({ page, firm, site }) => {
  await signIn(page, firm.planner);
  await button(page, 'New project').click();
  await buildingField(page).click();
  await dialog(page).getByRole('button', { name: site.building.name }).click();
  await fillAndSave(page, { Title: 'Survey' });
  await expect(words(page, 'Needs someone')).toBeVisible();
  await button(page, 'Edit project').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(cards(page, 'project')).toHaveText([/Riser sealing/]);

  await page.getByRole('button', { name: 'Reassign: Riser sealing' }).click();
  await option(page, 'Nobody').click();
  await button(dialog(page), 'Reassign').click();
  await cards(page, 'project').getByText('Draft').click();
  await button(page, 'Edit project').click();
  await expect(buildingField(page)).toBeDisabled();
  await expect(buildingField(page)).toHaveText('Mill House, Leeds (Northgate Estates)');
  await expect(button(page, 'Delete')).toBeHidden();
});

test('a done project is reopened, and then cannot be left without a technician', async ({
  page,
  firm,
  site,
}) => {
  await firm.addEntry(site, { status: 'finished' });
  await site.technician.api.post(`/projects/${site.project.id}/complete`);
  await signIn(page, firm.planner, `/projects/${site.project.id}`);
  await button(page, 'Reopen').click();
  await button(dialog(page), 'Reopen').click();
  await expect(page.getByRole('main')).toContainText('In progress');

  await button(page, 'Edit project').click();
  await fillAndSave(page, { Technician: { label: 'Nobody' } });
  await expect(words(page, 'Work has started, so the project needs a technician')).toBeVisible();
});
