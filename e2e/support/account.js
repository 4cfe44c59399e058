import { expect } from '@playwright/test';

/** Signs out from a section. `onWarning(dialog)` is for a sign-out that asks first. */
export async function signOut(page, onWarning) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  if (onWarning) {
    const warning = page.getByRole('dialog', { name: 'Sign out?' });
    await onWarning(warning);
    await warning.getByRole('button', { name: 'Sign out' }).click();
  }
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}
