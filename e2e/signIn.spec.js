import { signOut } from './support/account.js';
import { expectSynced, logSeal, openPlanAs } from './support/entry.js';
import { expect, expectAccessible, signIn, test, untilHeldOffline } from './support/index.js';

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

test('sign-in names what went wrong, keeps what was typed, and routes by role', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  await page.goto('/');
  const submit = page.getByRole('button', { name: 'Sign in' });
  const password = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email').fill(` ${site.technician.email.toUpperCase()}`);
  await password.fill('not the password');
  await submit.tap();
  await expect(page.getByText('wrong email or password')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await password.fill(site.technician.password);
  await submit.tap();
  await expect(page.getByText('no connection')).toBeVisible();

  await page.context().setOffline(false);
  await password.press('Enter');
  await expect(heading(page, 'My projects')).toBeVisible();
  const client = await firm.addUser({ role: 'client', organisationId: site.organisation.id });
  await expect(heading(await openAs(client), 'Buildings')).toBeVisible();
  await expect(heading(await openAs(firm.planner), 'Projects')).toBeVisible();
});

test('a cached session opens offline from a deep link, a month later', async ({ page, site }) => {
  await signIn(page, site.technician);
  await expect(page.getByText('Ready offline')).toBeVisible();
  await untilHeldOffline(page);
  await page.context().setOffline(true);
  await page.clock.install({ time: Date.now() + 30 * 24 * 3600_000 });
  await page.goto(`/projects/${site.project.id}`);
  await expect(heading(page, site.project.title)).toBeVisible();
  await expect(page.getByText(/^Offline\./)).toBeVisible();
});

test('a shared tablet keeps each person’s unsent work, and sends it under their name', async ({
  page,
  firm,
  site,
}) => {
  const colleague = await firm.addUser({ name: 'Second Technician' });
  await openPlanAs(page, site);
  await untilHeldOffline(page);
  await page.context().setOffline(true);
  const label = await logSeal(page);
  await page.goto('/');
  await signOut(page, async (warning) => {
    await expect(warning).toContainText('2 items have not been sent');
    await expect(warning).toContainText('nobody can sign in');
  });
  await expect(page.getByText(`${site.technician.name} has 2 items waiting`)).toBeVisible();

  await page.context().setOffline(false);
  await signIn(page, colleague);
  await expect(page.getByText('No projects assigned yet')).toBeVisible();
  const logbook = async () =>
    (await firm.planner.api.get(`/projects/${site.project.id}/entries`)).items;
  expect(await logbook()).toEqual([]);

  await signOut(page);
  await signIn(page, site.technician);
  await expectSynced(page);
  expect(await logbook()).toMatchObject([
    { label, status: 'finished', createdBy: site.technician.id },
  ]);
});

test('a deactivated technician is signed out', async ({ page, firm, site }) => {
  await signIn(page, site.technician);
  await expect(page.getByText('Ready offline')).toBeVisible();
  await firm.planner.api.patch(`/users/${site.technician.id}`, { active: false });
  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('a technician’s second tab says where the work is open', async ({ page, site }) => {
  await signIn(page, site.technician);
  await expect(page.getByText('Ready offline')).toBeVisible();
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Your work is open in another tab')).toBeVisible();
  await page.close();
  await secondTab.getByRole('button', { name: 'Retry' }).tap();
  await expect(heading(secondTab, 'My projects')).toBeVisible();
});

test('a used invitation says so', async ({ page, firm }) => {
  const invited = { name: 'New Technician', email: 'new@example.com', role: 'technician' };
  const { inviteUrl } = await firm.planner.api.post('/users/invite', invited);
  async function accept() {
    await page.goto(inviteUrl);
    await page.getByLabel('Choose a password').fill('a long password');
    await page.getByRole('button', { name: 'Set password' }).tap();
  }
  await accept();
  await expect(page).toHaveURL('/my-projects');
  await accept();
  await expect(page.getByRole('alert')).toContainText('link');
  await expectAccessible(page);
});
