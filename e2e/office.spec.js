import {
  expect,
  expectAccessible,
  PASSWORD,
  planFile,
  SETUP_TOKEN,
  signIn,
  test,
} from './support/index.js';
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
  words,
} from './support/office.js';

const addClient = (firm, { organisation }) =>
  firm.addUser({ role: 'client', name: 'Client Viewer', organisationId: organisation.id });

test('Acceptance check 1: from an empty app to a project on the technician’s tablet', async ({
  page,
  browser,
  baseURL,
}) => {
  await page.goto(`/setup?token=${SETUP_TOKEN}`);
  await fill(page, {
    'Your name': 'First Planner',
    Email: 'planner@example.com',
    'Choose a password': PASSWORD,
  });
  await button(page, 'Create account').click();
  await expect(words(page, 'No projects yet')).toBeVisible();

  await openSection(page, 'Users');
  await button(page, 'Invite user').click();
  await fill(page, { Name: 'First Technician', Email: 'technician@example.com' });
  await button(page, 'Create link').click();
  const link = await page.getByTestId('invitation-link').textContent();
  await button(dialog(page), 'Close').click();

  await openSection(page, 'Organisations');
  await expect(words(page, 'Add your first client')).toBeVisible();
  await button(page, 'Add organisation').click();
  await fillAndSave(page, { Name: 'Northgate Estates', 'Contact role': 'Facilities manager' });

  await expect(words(page, 'No buildings yet')).toBeVisible();
  await button(page, 'Add building').click();
  await fillAndSave(page, {
    Name: 'Mill House',
    Street: '12 Canal Street',
    Postcode: 'LS1 4AB',
    City: 'Leeds',
  });

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Upload plans').click();
  await (await chooser).setFiles(await planFile());
  await fill(page, { 'Floor label': 'Ground floor' });
  await button(page, 'Upload 1 plan').click();
  await button(dialog(page), 'Done').click();

  await openSection(page, 'Projects');
  await expect(words(page, 'No projects in this building yet')).toBeVisible();
  await button(page, 'New project').click();
  await fillAndSave(page, {
    Title: 'Riser sealing',
    Technician: { label: 'First Technician · no open projects' },
    'Planned date': fromToday(3),
    Instructions: 'Collect the riser keys first.',
  });
  await expect(words(page, 'Not arrived yet')).toBeVisible();

  const tablet = await browser.newPage({ baseURL });
  await tablet.goto(link);
  await fill(tablet, { 'Choose a password': PASSWORD });
  await button(tablet, 'Set password').click();
  await expectTitle(tablet, 'My projects');
  await expect(cards(tablet, 'project')).toHaveText(/Riser sealing.*Assigned.*Mill House, Leeds/);
  await cards(tablet, 'project').click();
  await expect(tablet.getByRole('button', { name: 'Ground floor' })).toBeVisible();
  await expect(words(page, 'Ready offline')).toBeVisible({ timeout: 40_000 });
  await tablet.close();
});

test('Acceptance check 9: an item last done 13 months ago is Overdue, and counts', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  const dashboard = await openAs(await addClient(firm, site));
  const overdue = (count) => dashboard.getByRole('img', { name: `${count} Overdue` });
  await expect(overdue(0)).toBeVisible();

  await signIn(page, firm.planner, `/buildings/${site.building.id}/maintenance`);
  await expect(words(page, 'No maintenance items yet')).toBeVisible();
  await button(page, 'Add maintenance item').click();
  await fillAndSave(page, {
    Name: 'Fire doors',
    'Interval (months)': '12',
    'Last done': fromToday(-13, 'month'),
  });
  await expect(cards(page, 'maintenance')).toContainText('Overdue');
  await expect(overdue(1)).toBeVisible();

  await button(page, 'Record as done: Fire doors').click();
  await expectAccessible(page);
  await fillAndSave(page, { 'Done on': fromToday(1) });
  await expect(dialog(page)).toContainText('Use today or an earlier date');
  await fillAndSave(page, { 'Done on': fromToday(0) });
  await expect(cards(page, 'maintenance')).toContainText('OK');
  await expect(overdue(0)).toBeVisible();
});

test('Acceptance check 10: the planner sees a client’s flag and its comment', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  await firm.addMaintenanceItem(site.building);
  const address = `/buildings/${site.building.id}/maintenance`;
  const client = await openAs(await addClient(firm, site), { address });
  await expect(cards(client, 'maintenance').getByRole('button')).toHaveText([/Flag/]);
  await button(client, 'Flag: Fire doors').click();
  await button(client, 'Send flag').click();
  await expect(dialog(client)).toContainText('Enter a comment');
  await expectAccessible(client);
  await fill(client, { Comment: 'The door on level 2 does not close.' });
  await button(client, 'Send flag').click();
  await expect(cards(client, 'maintenance')).toContainText('Flagged');

  await signIn(page, firm.planner, address);
  const item = cards(page, 'maintenance');
  await expect(item).toContainText('Flagged by Client Viewer');
  await expect(item).toContainText('The door on level 2 does not close.');
  await expectAccessible(page);

  await button(page, 'Clear flag: Fire doors').click();
  await button(dialog(page), 'Clear flag').click();
  await expect(item).not.toContainText('Flagged');
  await expect(cards(client, 'maintenance')).not.toContainText('Flagged');
});

test('a building with projects says why it stays, and one without is deleted', async ({
  page,
  firm,
  site,
}) => {
  await firm.addBuilding(site.organisation, { name: 'Annexe' });
  await signIn(page, firm.planner, `/organisations/${site.organisation.id}`);
  async function askToDelete(name) {
    await cards(page, 'building', name).click();
    await button(page, 'Edit building').click();
    await fill(page, { City: 'York' });
    await button(page, 'Delete').click();
  }

  await askToDelete('Annexe');
  await button(dialog(page), 'Delete').click();
  await expectTitle(page, 'Buildings');
  await expect(cards(page, 'building')).toHaveText([/Mill House/]);

  await askToDelete('Mill House');
  await expect(words(page, 'This building has a project, so it cannot be deleted.')).toBeVisible();
});

test('a form names what is wrong, and keeps what was typed through a failed save', async ({
  page,
  context,
  firm,
  site,
}) => {
  await signIn(page, firm.planner, `/organisations/${site.organisation.id}`);
  await button(page, 'Add building').click();
  await fillAndSave(page, { Name: ' Łódź Works ', Postcode: '12345678901', City: 'Leeds' });
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a street',
    'Enter a postcode of 1 to 10 characters',
  ]);

  await context.setOffline(true);
  await fillAndSave(page, { Street: '1 High Street', Postcode: 'LS1 1AA' });
  await expect(page.getByText('no connection', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await button(dialog(page), 'Keep editing').click();
  await expect(field(page, 'Street')).toHaveValue('1 High Street');

  await context.setOffline(false);
  await button(page, 'Save').click();
  await expectTitle(page, 'Łódź Works');
});

test('the browser asks before it closes a half-filled form, and not an untouched one', async ({
  page,
  firm,
}) => {
  const asked = [];
  page.on('dialog', (question) => {
    asked.push(question.type());
    question.dismiss();
  });
  await signIn(page, firm.planner, '/project-form');
  await page.reload();
  await field(page, 'Title').click();
  await page.keyboard.type('Plant room');
  expect(asked).toEqual([]);

  await page.close({ runBeforeUnload: true });
  await expect.poll(() => asked).toEqual(['beforeunload']);
  await expect(field(page, 'Title')).toHaveValue('Plant room');
});

test('the browser’s Back asks before it leaves a half-filled form', async ({ page, firm }) => {
  await signIn(page, firm.planner);
  await button(page, 'New project').first().click();
  await fill(page, { Title: 'Plant room' });
  await page.goBack();
  await button(dialog(page), 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Plant room');
  await expect(page).toHaveURL(/project-form/);

  await page.goBack();
  await button(dialog(page), 'Discard').click();
  await expectTitle(page, 'Projects');
});

test('a list that fails to load says so, and Retry loads it', async ({ page, firm, site }) => {
  const lists = [
    ['/projects', 'projects', 'project'],
    ['/organisations', 'organisations', 'organisation'],
    [`/organisations/${site.organisation.id}`, 'buildings', 'building'],
    [`/buildings/${site.building.id}/maintenance`, 'maintenance-items', 'maintenance'],
    [`/buildings/${site.building.id}/projects`, 'projects', 'project'],
    ['/users', 'users', 'user'],
  ];
  await firm.addMaintenanceItem(site.building);
  await signIn(page, firm.planner);
  for (const [address, resource, kind] of lists) {
    let cut;
    const held = new Promise((resolve) => (cut = resolve));
    await page.route(
      ({ pathname }) => pathname === `/api/${resource}`,
      (route) => held.then(() => route.abort()),
    );
    await page.goto(address);
    await expect(page.getByRole('main').getByLabel('Loading').last()).toBeVisible();
    cut();
    await expect(button(page, 'Retry')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await button(page, 'Retry').click();
    await expect(cards(page, kind).first()).toBeVisible();
  }
});

test('every office screen has an address, passes axe and shows markup as text', async ({
  page,
  firm,
}) => {
  const markup = '<img src=x onerror="window.ran=1"> &amp; {{name}} $t(all)';
  const name = markup;
  const organisation = await firm.addOrganisation({ name, contactLabel: markup });
  const building = await firm.addBuilding(organisation, { name });
  const { id: technicianId } = await firm.addUser({ name });
  const item = await firm.addMaintenanceItem(building, { name, notes: markup });
  await firm.planner.api.post(`/maintenance-items/${item.id}/flag`, { comment: markup });
  const project = await firm.addProject(building, {
    title: markup,
    instructions: markup,
    technicianId,
    plannedDate: fromToday(-1),
  });
  const pages = [
    '/projects',
    `/projects/${project.id}`,
    '/organisations',
    `/organisations/${organisation.id}`,
    `/buildings/${building.id}/maintenance`,
    `/buildings/${building.id}/projects`,
    '/users',
  ];
  const forms = [
    [`/project-form/${project.id}`, 'Title'],
    [`/organisation-form/${organisation.id}`, 'Name'],
    [`/building-form/${building.id}`, 'Name'],
    [`/maintenance-form/${item.id}`, 'Name'],
    [`/user-form/${technicianId}`, 'Name'],
  ];
  async function expectSound() {
    await expectAccessible(page);
    await expect(page.locator('img[src="x"]')).toHaveCount(0);
  }

  await signIn(page, firm.planner);
  await page.getByRole('button', { name: `Reassign: ${markup}` }).click();
  await expect(dialog(page).getByRole('heading')).toHaveText(`Reassign ${markup}`);
  await expect(dialog(page)).toContainText(`${markup}'s tablet has never synced`);
  await expectSound();
  for (const address of pages) {
    await page.goto(address);
    const mentions = page.getByRole('main').getByText(markup, { exact: true });
    await expect(mentions.filter({ visible: true }).first()).toBeVisible();
    await expectSound();
  }
  for (const [address, label] of forms) {
    await page.goto(address);
    await expect(field(page, label)).toHaveValue(markup);
    await expectSound();
  }
});

test('Back, reload, the keyboard and a second tab all work', async ({
  page,
  context,
  firm,
  site,
}) => {
  await signIn(page, firm.planner);
  await openSection(page, 'Organisations');
  await cards(page, 'organisation').getByRole('button').first().press('Enter');
  await cards(page, 'building').getByRole('button').press('Enter');
  await page.getByRole('tab', { name: 'Maintenance' }).press('Enter');
  await expect(page).toHaveURL(`/buildings/${site.building.id}/maintenance`);

  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await button(secondTab, 'Add maintenance item').press('Enter');
  await expect(field(secondTab, 'Name')).toBeFocused();
  await secondTab.keyboard.type('Dry riser');
  await secondTab.keyboard.press('Tab');
  await secondTab.keyboard.type('6');
  await secondTab.keyboard.press('Enter');
  await expect(cards(secondTab, 'maintenance')).toContainText('Every 6 months');
  await expect(cards(page, 'maintenance')).toContainText('Dry riser');

  await page.goBack();
  await expectTitle(page, 'Buildings');
  await page.goForward();
  await page.reload();
  await expect(cards(page, 'maintenance')).toContainText('Dry riser');
});
