import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

export const logbookAddress = ({ project }) => `/projects/${project.id}/logbook`;

export const logbookCards = (page) => page.getByTestId('logbook-card').filter({ visible: true });

export const logbookCard = (page, { label }) => logbookCards(page).filter({ hasText: label });

export const press = (within, name) => within.getByRole('button', { name, exact: true }).click();

export const addClient = (firm, { organisation }) =>
  firm.addUser({ role: 'client', name: 'Client Viewer', organisationId: organisation.id });

/** The labels on `cards`, as they are read: the list recycles its rows, so their order is no guide. */
export function expectLabels(cards, entries) {
  const read = (elements) =>
    elements
      .map((element) => ({ box: element.getBoundingClientRect(), text: element.innerText }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ text }) => /[A-Z]\w+-\d+/.exec(text)[0]);
  return expect.poll(() => cards.evaluateAll(read)).toEqual(entries.map(({ label }) => label));
}

/** Waits until `within` holds `count` pictures that the browser has decoded. */
export const expectPictures = (within, count) =>
  expect
    .poll(() =>
      within.locator('img').evaluateAll((all) => all.filter((img) => img.naturalWidth > 0).length),
    )
    .toBe(count);

/** Gives the `name` and `buffer` of the file that `act` saves. */
export async function downloadFrom(page, act) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Answers a dialog that asks for a reason or a comment. */
export async function answerPrompt(page, { text, button }) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(text);
  await press(dialog, button);
  await expect(dialog).toBeHidden();
}
