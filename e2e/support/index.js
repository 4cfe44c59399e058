import { test as base } from '@playwright/test';
import { setUpFirm } from './firm.js';
import { signIn } from './page.js';
import { startServer } from './server.js';

export { expect } from '@playwright/test';
export * from './api.js';
export * from './browser.js';
export * from './files.js';
export * from './firm.js';
export * from './page.js';
export * from './plan.js';
export * from './server.js';
export * from './touch.js';

export const test = base.extend({
  /** More settings for the server: `test.use({ serverEnv: { TIME_ZONE: … } })`. */
  serverEnv: [{}, { option: true }],

  /** Each test has a real server of its own, on empty data. */
  server: async ({ serverEnv }, use, testInfo) => {
    const server = await startServer({ env: serverEnv });
    await use(server);
    await server.stop('SIGKILL');
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.output() });
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  firm: async ({ server }, use) => use(await setUpFirm(server.url)),

  /** `{ technician, organisation, building, plan, project }` */
  site: async ({ firm }, use) => use(await firm.addSite()),

  /** Signs a user in on another device, and gives its page. */
  openAs: async ({ browser, baseURL }, use) => {
    const contexts = [];
    await use(async (user, { address, ...options } = {}) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, user, address);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
