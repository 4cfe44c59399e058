// Drives the office's screens. A covered screen stays in the page, so only what shows is matched.
import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import { dateIn } from '#rules/maintenance';
import { TABLET } from './browser.js';

// A section behind the one in view keeps its size, but is hidden from assistive technology.
const shown = (locator) =>
  locator.filter({ visible: true }).and(locator.page().locator(':not([aria-hidden="true"] *)'));

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const field = (page, label) => shown(page.getByLabel(label, { exact: true }));

export const words = (page, text) => shown(page.getByText(text));

export const dialog = (page) => page.getByRole('dialog').last();

/** The cards of a `kind` (project, user, maintenance…), or those that show `hasText`. */
export const cards = (page, kind, hasText) =>
  shown(page.getByTestId(`${kind}-card`)).filter({ hasText });

export const openSection = (page, name) => page.getByRole('tab', { name }).click();

export const expectTitle = (page, title) =>
  expect(page.getByRole('heading', { level: 1 })).toHaveText(title);

/** Fills a form by its labels. A picker is given `{ label }` or `{ value }`. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label)[typeof value === 'string' ? 'fill' : 'selectOption'](value);
  }
}

export async function fillAndSave(page, values) {
  await fill(page, values);
  await button(page, 'Save').click();
}

/** A calendar date counted from the firm's today. */
export const fromToday = (amount, unit = 'day') =>
  dayjs(dateIn(TABLET.timezoneId, new Date())).add(amount, unit).format('YYYY-MM-DD');

/** The texts of a list's rows from top to bottom. The list reuses rows, so the page's order is not it. */
export const textsInOrder = (rows) =>
  rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );

/** What a tablet tells the server after a sync, with `waiting` items for `project`. */
export const reportTablet = ({ technician, project }, waiting) =>
  technician.api.put('/sync/report', {
    readyProjectIds: [project.id],
    waiting,
    waitingByProject: { [project.id]: waiting },
    waitingPhotos: [],
  });
