import { apiClient, expect, expectAccessible, PASSWORD, signIn, test } from './support/index.js';
import {
  button,
  cards,
  dialog,
  fill,
  fillAndSave,
  openSection,
  reportTablet,
  words,
} from './support/office.js';

const NEW_PASSWORD = 'a different password';

const role = (page, name) => page.getByRole('radio', { name });
const tokenOf = (link) => new URL(link).searchParams.get('token');
const acceptInvite = ({ url }, link) =>
  apiClient(url).send('POST', '/auth/accept-invite', {
    token: tokenOf(link),
    password: NEW_PASSWORD,
  });

test('an admin invites a client, copies the link and replaces it with a new one', async ({
  page,
  context,
  server,
  firm,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const organisation = await firm.addOrganisation();
  await signIn(page, firm.planner, '/users');
  await button(page, 'Invite user').click();
  await fill(page, { Name: 'Client Viewer', Email: 'PLANNER@example.com' });
  await role(page, 'Client').click();
  await button(page, 'Create link').click();
  await expect(words(page, 'Choose an organisation')).toBeVisible();
  await fill(page, { Organisation: { value: organisation.id } });
  await button(page, 'Create link').click();
  await expect(words(page, 'Someone already has this email address')).toBeVisible();
  await fill(page, { Email: 'viewer@example.com' });
  await button(page, 'Create link').click();

  await button(page, 'Copy link').click();
  await expect(dialog(page)).toContainText('Copied');
  const firstLink = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByTestId('invitation-link')).toHaveText(firstLink);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  const card = cards(page, 'user', 'Client Viewer');
  await expect(card).toContainText(/Invited.*Client · Northgate Estates/);

  await button(page, 'New link: Client Viewer').click();
  await button(dialog(page), 'New link').click();
  const secondLink = await page.getByTestId('invitation-link').textContent();

  // The address is read as the page asks for it, and no mail program is started.
  await page.evaluate(() => {
    window.navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.mailAddress = event.destination.url;
    });
  });
  await button(page, 'Open in mail').click();
  const mail = new URL(await (await page.waitForFunction(() => window.mailAddress)).jsonValue());
  expect(mail.protocol + mail.pathname).toBe('mailto:viewer@example.com');
  expect(mail.searchParams.get('body')).toContain(secondLink);

  expect((await acceptInvite(server, firstLink)).status).toBe(403);
  expect((await acceptInvite(server, secondLink)).status).toBe(200);
  await button(dialog(page), 'Close').click();
  await expect(card).toContainText('Active');
});

test('deactivating warns with the tablet’s facts, and the projects then need someone', async ({
  page,
  server,
  firm,
  site,
}) => {
  const signInStatus = async () =>
    (await apiClient(server.url).send('POST', '/auth/login', site.technician)).status;
  await reportTablet(site, 4);
  await signIn(page, firm.planner, '/users');
  await button(page, 'Deactivate: First Technician').click();
  await expect(dialog(page)).toContainText("First Technician's tablet last synced");
  await expect(dialog(page)).toContainText(
    'It had the project ready offline. 4 items were waiting',
  );
  await expectAccessible(page);
  await button(dialog(page), 'Deactivate').click();
  await expect(cards(page, 'user', 'First Technician')).toContainText('Deactivated');
  expect(await signInStatus()).toBe(401);

  await openSection(page, 'Projects');
  await expect(cards(page, 'project')).toContainText('Needs someone');
  await openSection(page, 'Users');
  await button(page, 'Reactivate: First Technician').click();
  await expect(cards(page, 'user', 'First Technician')).toContainText('Active');
  expect(await signInStatus()).toBe(200);
});

test('a change of organisation or role applies to the person’s next request', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  const other = await firm.addOrganisation({ name: 'Harbour Trust' });
  await firm.addBuilding(other, { name: 'Dock Office' });
  const organisationId = site.organisation.id;
  const viewer = await firm.addUser({ role: 'client', name: 'Client Viewer', organisationId });
  const client = await openAs(viewer);
  await expect(cards(client, 'building')).toHaveText([/Mill House/]);

  await signIn(page, firm.planner, '/users');
  await button(page, 'Edit: Client Viewer').click();
  await fillAndSave(page, { Organisation: { value: other.id } });
  await expect(cards(client, 'building')).toHaveText([/Dock Office/]);

  await button(page, 'Edit: Client Viewer').click();
  await role(page, 'Planner').click();
  await page.getByRole('checkbox', { name: 'Admin' }).click();
  await button(page, 'Save').click();
  await expect(cards(page, 'user', 'Client Viewer')).toContainText('Planner · Admin');
  await expect(client.getByRole('tab', { name: 'Users' })).toBeVisible();
});

test('the last admin cannot be removed, but may step down once there is another', async ({
  page,
  firm,
}) => {
  const refusal = 'The last active admin cannot be removed';
  await signIn(page, firm.planner, '/users');
  await button(page, 'Deactivate: First Planner').click();
  await button(dialog(page), 'Deactivate').click();
  await expect(dialog(page)).toContainText(refusal);
  await button(dialog(page), 'Cancel').click();

  await button(page, 'Edit: First Planner').click();
  await page.getByRole('checkbox', { name: 'Admin' }).click();
  await button(page, 'Save').click();
  await expect(words(page, refusal)).toBeVisible();

  await firm.addUser({ role: 'planner', isAdmin: true });
  await button(page, 'Save').click();
  await expect(words(page, 'No projects yet')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Users' })).toBeHidden();
});

test('changing one’s password ends the other sign-ins only', async ({ page, firm, openAs }) => {
  const elsewhere = await openAs(firm.planner);
  await signIn(page, firm.planner);
  await button(page, 'Menu').click();
  await button(page, 'Change password').click();
  await fillAndSave(page, { 'Current password': 'not the one', 'New password': NEW_PASSWORD });
  await expect(words(page, 'This is not your current password')).toBeVisible();
  await expectAccessible(page);
  await fillAndSave(page, { 'Current password': PASSWORD });

  await expect(button(elsewhere, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(words(page, 'No projects yet')).toBeVisible();
  await signIn(elsewhere, { ...firm.planner, password: NEW_PASSWORD });
});
