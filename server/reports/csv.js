import { stringify } from 'csv-stringify/sync';
import { WORDS } from './words.js';

// The byte order mark tells Excel that this is UTF-8; a leading ' keeps a formula as text.
const FORMAT = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[\n;\t]/ };

const fraction = (value) => Number(value.toFixed(5));

function columns({ project, plans, timeZone, writeTime }) {
  const time = (name, read) => [`${name} (${timeZone})`, (entry) => writeTime(read(entry))];
  return [
    ['Label', (entry) => entry.label],
    ['Status', (entry) => WORDS[entry.status]],
    ['Floor', (entry) => plans.get(entry.floorPlanId).floorLabel],
    ['Type', (entry) => WORDS[entry.type]],
    ['Element', (entry) => WORDS[entry.element]],
    ['Fire rating (min)', (entry) => entry.fireRatingMin],
    ['Material', (entry) => entry.material],
    ['Size (mm)', (entry) => entry.sizeMm],
    ['Product', (entry) => entry.product],
    ['Note', (entry) => entry.note],
    ['Technician', (entry) => entry.createdByName],
    time('Logged', (entry) => entry.createdAt),
    time('Before photo taken', (entry) => entry.beforePhoto?.capturedAt),
    time('After photo taken', (entry) => entry.afterPhoto?.capturedAt),
    time('Finished', (entry) => entry.finishedAt),
    ['Client', () => project.organisationName],
    ['Building', () => project.buildingName],
    ['Project', () => project.title],
    ['Pin x', (entry) => fraction(entry.x)],
    ['Pin y', (entry) => fraction(entry.y)],
    ['Before photo SHA-256', (entry) => entry.beforePhoto?.sha256],
    ['After photo SHA-256', (entry) => entry.afterPhoto?.sha256],
    ['Entry id', (entry) => entry.id],
  ];
}

/** The logbook as CSV, oldest entry first, a line at a time. */
export async function* csvLines(logbook) {
  const table = columns(logbook);
  yield stringify([table.map(([heading]) => heading)], { ...FORMAT, bom: true });
  for await (const entry of logbook.entries()) {
    yield stringify([table.map(([, read]) => read(entry))], FORMAT);
  }
}
