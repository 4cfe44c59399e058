import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const axe = createRequire(import.meta.url)('axe-core');

/** Opens the app at `address`, signs in, and waits for the form to go. */
export async function signIn(page, { email, password }, address = '/') {
  await page.goto(address);
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(passwordField).toBeHidden();
}

/** Waits until a technician's browser holds the app, so that it reloads without a network. */
export const untilHeldOffline = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

/** Fails on any serious or critical fault that axe finds on the screen. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const faults = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(faults).toEqual([]);
}
