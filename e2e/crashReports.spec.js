import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { formField, openPlanAs, startEntry, takePhoto } from './support/entry.js';
import { expect, PASSWORD, test as base } from './support/index.js';
import { planAddress } from './support/plan.js';

const TYPED = { Material: 'Asbestos board', Note: 'The caretaker keeps the key' };

const test = base.extend({
  /** A stand-in for Sentry, which keeps each request's body. */
  sentry: async ({}, use) => {
    const bodies = [];
    const server = http.createServer(async (request, reply) => {
      bodies.push(await text(request));
      reply.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await use({ bodies, dsn: `http://key@127.0.0.1:${server.address().port}/1` });
    server.close();
  },
  serverEnv: ({ sentry }, use) => use({ SENTRY_DSN: sentry.dsn }),
});

// With the worker, a screen's code would come from its cache and could not be made to fail.
test.use({ serviceWorkers: 'block' });

async function fillForm(page) {
  for (const [name, value] of Object.entries(TYPED)) await formField(page, name).fill(value);
}

async function reportOf({ bodies }, words) {
  const find = () => bodies.find((body) => body.includes(words));
  await expect.poll(find).toBeTruthy();
  return JSON.parse(find().trim().split('\n').at(-1));
}

test('a crash report has the id and role, and nothing of the filled form', async ({
  page,
  site,
  sentry,
}) => {
  await openPlanAs(page, site);
  await startEntry(page);
  await takePhoto(page, 'Before');
  await fillForm(page);
  await page.evaluate(({ Material, Note }) => {
    history.replaceState(null, '', `${location.href}&token=link-secret`);
    console.warn(Material);
    setTimeout(() => {
      const error = new RangeError(`Gave way at ${location.href} on "${Note}"`);
      throw Object.assign(error, { values: { Material } });
    });
  }, TYPED);

  const event = await reportOf(sentry, 'Gave way');
  const { id, name, email, accessToken } = site.technician;
  expect(event.user).toEqual({ id });
  expect(event.tags).toEqual({ role: 'technician' });
  expect(event.exception.values[0].type).toBe('RangeError');
  const secrets = [...Object.values(TYPED), name, email, PASSWORD, accessToken, 'link-secret'];
  for (const secret of [...secrets, 'blob:', 'data:image', 'breadcrumbs']) {
    expect(sentry.bodies.join()).not.toContain(secret);
  }
});

test('a crashed screen is reported, offers to reload, and loses no draft', async ({
  page,
  site,
  sentry,
}) => {
  await page.route('**/SyncStatusScreen-*.js', (route) => route.abort());
  await openPlanAs(page, site);
  await startEntry(page);
  await fillForm(page);
  await page.getByTestId('sync-badge').last().tap();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  expect((await reportOf(sentry, 'Loading module')).user).toEqual({ id: site.technician.id });

  await page.unrouteAll();
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Reload' }).tap(),
  ]);
  await page.goto(planAddress(site));
  await expect(formField(page, 'Note')).toHaveValue(TYPED.Note);
});
