import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '../buildings/queries.js';
import { drawCover } from './cover.js';
import { drawEntry } from './entryBlock.js';
import { Paper } from './paper.js';
import { closeUpsOf, planAsJpeg, printedPhoto } from './pictures.js';
import { drawPlanSheets } from './planSheets.js';

const CLOSE_UPS_AT_ONCE = 500;

async function printedPhotos(app, { beforePhoto, afterPhoto }) {
  const [before, after] = await Promise.all(
    [beforePhoto, afterPhoto].map((photo) => photo && printedPhoto(app, photo)),
  );
  return { before, after };
}

/** Draws the report, pausing after each sheet and each entry. */
async function* drawInSteps(app, paper, logbook) {
  // Read at once, so that totals, pins and entries agree while tablets go on syncing.
  const entries = [];
  for await (const entry of logbook.entries()) entries.push(entry);
  const entriesOf = groupBy(entries, 'floorPlanId');
  const floors = [...logbook.plans.values()]
    .filter((plan) => entriesOf.has(plan.id))
    .map((plan) => ({ plan, entries: entriesOf.get(plan.id) }));

  drawCover(paper, logbook, entries, floors);
  for (const floor of floors) {
    yield* drawPlanSheets(paper, floor, await planAsJpeg(app, floor.plan));
  }
  for (const { plan, entries: own } of floors) {
    for (let from = 0; from < own.length; from += CLOSE_UPS_AT_ONCE) {
      const batch = own.slice(from, from + CLOSE_UPS_AT_ONCE);
      const closeUps = await closeUpsOf(app, plan, batch);
      for (const [index, entry] of batch.entries()) {
        const pictures = { closeUp: closeUps[index], jpegs: await printedPhotos(app, entry) };
        yield drawEntry(paper, entry, pictures, logbook);
      }
    }
  }
}

/**
 * The report as PDF chunks. The next entry is drawn only when the reader asks for more, so a slow
 * reader costs no memory and one that leaves stops the work.
 */
export async function* reportChunks(app, logbook) {
  const { title, buildingName } = logbook.project;
  const paper = new Paper({ title, footer: `${title} · ${buildingName}` });
  const steps = drawInSteps(app, paper, logbook);
  while (!(await steps.next()).done) {
    for (let chunk = paper.pdf.read(); chunk; chunk = paper.pdf.read()) yield chunk;
    await nextTurn();
  }
  paper.pdf.end();
  yield* paper.pdf;
}
