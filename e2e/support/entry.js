// A technician's hands on the entry form.
import { expect } from '@playwright/test';
import { photoFile } from './files.js';
import { signIn } from './page.js';
import { placePin, planAddress, planBox } from './plan.js';

export const entryForm = (page) => page.getByTestId('entry-form');

export const formButton = (page, name) =>
  entryForm(page).getByRole('button', { name, exact: true });

export const formField = (page, name) => entryForm(page).getByRole('textbox', { name });

/** Signs the site's technician in at its plan, with the form of `entry` open if one is given. */
export async function openPlanAs(page, site, entry) {
  await signIn(page, site.technician, planAddress(site, entry && { entryId: entry.id }));
  await planBox(page);
  if (entry) await expect(entryForm(page).getByText(entry.label)).toBeVisible();
}

/** Long-presses at these fractions of the plan, and waits for the new entry's form. */
export async function startEntry(page, x = 0.3, y = 0.3) {
  await placePin(page, { x, y });
  await expect(entryForm(page).getByText('New entry')).toBeVisible();
}

/** Taps `control`, and answers the camera or the library with `file`. */
export async function answerPicker(page, control, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.tap()]);
  await chooser.setFiles(file);
}

/** Takes the photo of an empty `slot`, Before or After, and waits until the entry is saved. */
export async function takePhoto(page, slot, file) {
  const picture = file ?? (await photoFile({ seed: slot.length }));
  await answerPicker(page, formButton(page, `Take ${slot} photo`), picture);
  const status = slot === 'Before' ? 'Before taken' : 'Finished';
  await expect(entryForm(page).getByText(status, { exact: true })).toBeVisible();
}

export async function saveEntry(page) {
  await formButton(page, 'Save').tap();
  await expect(entryForm(page)).toBeHidden();
}

/** A whole seal: long-press, Before, After, Save. Gives its label. */
export async function logSeal(page, { x, y, before, after } = {}) {
  await startEntry(page, x, y);
  await takePhoto(page, 'Before', before);
  await takePhoto(page, 'After', after);
  const label = await entryForm(page).getByRole('heading').textContent();
  await saveEntry(page);
  return label;
}

export const expectSynced = (page, options) =>
  expect(page.getByTestId('sync-badge').last()).toContainText('Synced', options);

/** The project's entries as the office has them, once `read` of each gives the list `expected`. */
export async function expectInOffice({ planner }, { project }, read, expected) {
  let entries;
  const readNow = async () => {
    ({ items: entries } = await planner.api.get(`/projects/${project.id}/entries`));
    return entries.map(read);
  };
  await expect.poll(readNow).toEqual(expected);
  return entries;
}
