// Work that is logged out of signal while the office changes the project.
import { createHash } from 'node:crypto';
import { expect } from '@playwright/test';
import { expectSynced, logSeal } from './entry.js';
import { photoFile } from './files.js';
import { press } from './logbook.js';
import { signIn, untilHeldOffline } from './page.js';
import { planAddress, planBox } from './plan.js';

export const heldCards = (page) => page.getByTestId('held-card').filter({ visible: true });

/** Signs the technician in, waits until the project is on the tablet, and cuts its signal. */
export async function goUnderground(tablet, site, params) {
  await signIn(tablet, site.technician);
  await tablet.getByText('Ready offline').waitFor();
  await untilHeldOffline(tablet);
  await tablet.context().setOffline(true);
  await tablet.goto(planAddress(site, params));
  await planBox(tablet);
}

/** Logs `count` whole seals, each with photos of its own, and gives their labels. */
export async function logSeals(tablet, count) {
  const labels = [];
  for (let seal = 0; seal < count; seal += 1) {
    const [before, after] = await Promise.all(
      [100, 200].map((base) => photoFile({ seed: base + seal, width: 640, height: 480 })),
    );
    const place = { x: 0.16 + 0.08 * (seal % 5), y: seal < 5 ? 0.25 : 0.75 };
    await planBox(tablet);
    labels.push(await logSeal(tablet, { ...place, before, after }));
  }
  return labels;
}

/** The signal returns, and the tablet says where its work went. */
export async function resurface(tablet) {
  await tablet.context().setOffline(false);
  await expectSynced(tablet, { timeout: 60_000 });
  await tablet.goto('/');
  await expect(tablet.getByText('Sent to the office for review').first()).toBeVisible();
}

export async function acceptAll(office, count) {
  await expect(office.getByText(new RegExp(`^${count} entr(y|ies) held`))).toBeVisible();
  await office.getByRole('checkbox', { name: 'Select all' }).click();
  await press(office, `Accept ${count}`);
  await expect(office.getByText('Nothing is held')).toBeVisible();
}

/** The logbook as `{ label: [who logged it, who added Before, who added After] }`. */
export async function authorsInLogbook({ planner }, { project }) {
  const { items } = await planner.api.get(`/projects/${project.id}/entries`);
  const photos = items.flatMap((entry) => [entry.beforePhoto, entry.afterPhoto]).filter(Boolean);
  for (const { id, sha256 } of photos) {
    const bytes = await planner.api.get(`/photos/${id}`);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
  }
  expect(new Set(photos.map(({ sha256 }) => sha256)).size).toBe(photos.length);
  return Object.fromEntries(
    items.map(({ label, createdByName, beforePhoto, afterPhoto }) => [
      label,
      [createdByName, beforePhoto?.addedByName, afterPhoto?.addedByName],
    ]),
  );
}

/** What `authorsInLogbook` gives for seals that one person logged and finished. */
export const allBy = ({ name }, labels) =>
  Object.fromEntries(labels.map((label) => [label, [name, name, name]]));
