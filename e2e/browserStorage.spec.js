import { signOut } from './support/account.js';
import { expectInOffice, expectSynced, logSeal, openPlanAs } from './support/entry.js';
import { expect, signIn, test } from './support/index.js';
import { tabletIn } from './support/tabletInPage.js';

const UPLOADS = '**/api/entries/*/photos/*';
const AT_RISK = 'This browser may clear saved work';

const answerPersist = (page, isGranted) =>
  page.addInitScript((granted) => {
    navigator.storage.persist = async () => granted;
  }, isGranted);

/** Leaves a seal's two photos waiting, and goes to My projects. */
async function leaveWorkWaiting(page, site) {
  await page.context().route(UPLOADS, (route) => route.abort());
  await openPlanAs(page, site);
  await logSeal(page);
  await page.goto('/');
  await expect(page.getByTestId('sync-badge')).toContainText('2 pending');
}

test('a browser that will not protect its storage says so while work is waiting', async ({
  page,
  site,
}) => {
  await answerPersist(page, false);
  await leaveWorkWaiting(page, site);
  await expect(page.getByText(AT_RISK)).toBeVisible();

  await answerPersist(page, true);
  await page.reload();
  await expect(page.getByTestId('project-card')).toContainText('2 pending');
  await expect(page.getByText(AT_RISK)).toBeHidden();
});

test('a nearly full disk is announced before a save fails', async ({ page, site }) => {
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 1000 * 2 ** 20, usage: 700 * 2 ** 20 });
  });
  await signIn(page, site.technician);
  await expect(page.getByText('This tablet is nearly full: 300.0 MB is left')).toBeVisible();
});

test('the screen stays awake during an upload, also after the tab was hidden', async ({
  page,
  site,
}) => {
  await page.addInitScript(() => {
    window.locks = [];
    navigator.wakeLock.request = async () => {
      const lock = { isHeld: true, release: () => (lock.isHeld = false) };
      window.locks.push(lock);
      return lock;
    };
    window.setVisibility = (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      if (value === 'hidden') window.locks.forEach((lock) => lock.release());
      document.dispatchEvent(new Event('visibilitychange'));
    };
  });
  const isAwake = () => page.evaluate(() => window.locks.some((lock) => lock.isHeld));
  let sendOn;
  const sending = new Promise((resolve) => (sendOn = resolve));
  await page.context().route(UPLOADS, (route) => sending.then(() => route.continue()));
  await openPlanAs(page, site);
  await logSeal(page);
  await expect.poll(isAwake).toBe(true);
  await page.evaluate(() => window.setVisibility('hidden'));
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(() => window.setVisibility('visible'));
  await expect.poll(isAwake).toBe(true);
  sendOn();
  await expectSynced(page);
  await expect.poll(isAwake).toBe(false);
});

test('a sixth technician takes the place of one with nothing waiting, or is told why not', async ({
  page,
  firm,
  site,
}) => {
  await leaveWorkWaiting(page, site);
  await signOut(page, () => {});
  // As after a power cut, which the database outlives and the register may not.
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('bmf.register.'));
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), waiting: 0 });
  });

  async function comeAndGo(name, { leavesDraft }) {
    await signIn(page, await firm.addUser({ name }));
    await expect(page.getByText('No projects assigned yet')).toBeVisible();
    if (leavesDraft) {
      const tablet = await tabletIn(page);
      await tablet.evaluate(({ drafts }) => drafts.put('draft', {}, { photoIds: ['photo'] }));
    }
    await signOut(page);
  }
  await comeAndGo('Idle', { leavesDraft: false });
  for (const name of ['Third', 'Fourth', 'Fifth', 'Sixth']) {
    await comeAndGo(name, { leavesDraft: true });
  }

  await signIn(page, await firm.addUser({ name: 'Seventh' }));
  const names = `${site.technician.name}, Third, Fourth, Fifth, Sixth`;
  await expect(page.getByText(`holds unsent work for ${names} and has no room`)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).tap();

  await page.context().unrouteAll();
  await signIn(page, site.technician);
  await expectInOffice(firm, site, (entry) => entry.status, ['finished']);
});

test('pages that closed in mid-write leave room for the next technician, and undo that write', async ({
  page,
  firm,
}) => {
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      const { type, data } = message;
      if (type === 'exec' && localStorage.stallOnOpening) window.isStalled = true;
      if (window.isStalled) return;
      if (type === 'exec') {
        window.exec = (source) => post.call(this, { type, id: -1, data: { ...data, source } });
      }
      post.call(this, message, ...rest);
    };
  });
  async function closePage() {
    await page.evaluate(() => {
      window.isStalled = true;
      for (const key of Object.keys(localStorage)) {
        if (!key.startsWith('bmf.register.')) localStorage.removeItem(key);
      }
    });
    await page.context().clearCookies();
  }
  async function openAs(user) {
    await signIn(page, user);
    await expect(page.getByText('No projects assigned yet')).toBeVisible();
    const tablet = await tabletIn(page);
    await tablet.evaluate(({ sync }) => sync.idle().then(sync.stop));
    return tablet;
  }
  const putDraft = (tablet, length) =>
    tablet.evaluate(
      ({ drafts }, count) => drafts.put('draft', 'x'.repeat(count), { photoIds: ['photo'] }),
      length,
    );

  await page.goto('/');
  await page.evaluate(() => (localStorage.stallOnOpening = 'yes'));
  await signIn(page, await firm.addUser());
  await page.waitForFunction(() => window.isStalled);
  await closePage();

  // The longest write outgrows SQLite's cache, so part of it reaches the database file.
  const users = [];
  for (const length of [5_000_000, 10, 10, 10]) {
    users.push(await firm.addUser());
    const tablet = await openAs(users.at(-1));
    await putDraft(tablet, 1);
    await page.evaluate(() => window.exec('begin'));
    await putDraft(tablet, length);
    await closePage();
  }
  await openAs(await firm.addUser());
  await closePage();

  const tablet = await openAs(users[0]);
  expect(await tablet.evaluate(({ drafts }) => drafts.get('draft'))).toBe('x');
});
