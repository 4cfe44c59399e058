import { STROKE_WIDTH } from '#rules/entrySchemas';
import { afterPredatesBefore } from '#rules/entryStatus';
import { SLOTS } from '#rules/vocabulary';
import { BAND_HEIGHT, COLOURS, filledRows, GAP, MARGIN } from './paper.js';
import { CLOSE_UP_ASPECT } from './pictures.js';
import { drawPin } from './pins.js';
import { WORDS } from './words.js';

const CLOSE_UP = { width: 186, height: 186 / CLOSE_UP_ASPECT };
const PHOTO_HEIGHT = 182;
const EMPTY_SLOT_HEIGHT = 40;
const CAPTION_HEIGHT = 22;
const PILL_WIDTH = 168;
const UNFINISHED_COLOUR = '#9A5200';

const withUnit = (value, unit) => value && `${value} ${unit}`;

function detailRows(entry, { plans, writeTime }) {
  return filledRows([
    ['Floor', plans.get(entry.floorPlanId).floorLabel],
    ['Work', `${WORDS[entry.type]}, ${WORDS[entry.element].toLowerCase()}`],
    ['Fire rating', withUnit(entry.fireRatingMin, 'minutes')],
    ['Material', entry.material],
    ['Size', withUnit(entry.sizeMm, 'mm')],
    ['Product', entry.product],
    ['Technician', entry.createdByName],
    ['Logged', writeTime(entry.createdAt)],
    ['Finished', writeTime(entry.finishedAt) ?? 'Not finished'],
  ]);
}

const noteRows = (entry) =>
  filledRows([
    ['Note', entry.note],
    [
      'Pin',
      entry.pinNeedsCheck && 'Placed on an earlier drawing, and not yet checked on this one.',
    ],
    ['Photos', afterPredatesBefore(entry) && 'The After photo was taken before the Before photo.'],
  ]);

function drawHeading(paper, { label, status }) {
  const { pdf, y } = paper;
  paper.band(label, { spare: PILL_WIDTH });
  const isFinished = status === 'finished';
  const words = isFinished ? WORDS.finished : `NOT FINISHED · ${WORDS[status]}`;
  const style = { weight: 'bold', size: 8, colour: isFinished ? COLOURS.text : UNFINISHED_COLOUR };
  const width = paper.widthOf(words, style) + 26;
  const x = MARGIN + paper.width - width - 4;
  pdf.roundedRect(x, y + 3, width, BAND_HEIGHT - 6, 7).fill(COLOURS.white);
  drawPin(pdf, status, x + 10, y + BAND_HEIGHT / 2, 4);
  paper.line(words, x + 18, y + 5.4, { ...style, width });
}

/** Draws `jpeg` whole in the middle of `box`, and gives the area that it covers. */
function drawFitted(pdf, jpeg, box) {
  const image = pdf.openImage(jpeg);
  const scale = Math.min(box.width / image.width, box.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  const [x, y] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2];
  pdf.image(image, x, y, { width, height });
  return { x, y, width, height };
}

function drawCloseUp({ pdf }, closeUp, status, box) {
  const area = drawFitted(pdf, closeUp.jpeg, box);
  pdf.lineWidth(0.5).rect(box.x, box.y, box.width, box.height).stroke(COLOURS.border);
  const [x, y] = [area.x + closeUp.x * area.width, area.y + closeUp.y * area.height];
  pdf.lineWidth(1).circle(x, y, 10).stroke(COLOURS.navy);
  drawPin(pdf, status, x, y, 4.5);
}

function drawMarks(pdf, marks, area) {
  pdf.save().rect(area.x, area.y, area.width, area.height).clip();
  pdf.lineWidth(STROKE_WIDTH * Math.max(area.width, area.height));
  pdf.lineCap('round').lineJoin('round');
  const onPage = ([x, y]) => [area.x + x * area.width, area.y + y * area.height];
  for (const { colour, points } of marks) {
    // Starting with a line to the first point makes a single tap a dot.
    pdf.moveTo(...onPage(points[0]));
    for (const point of points) pdf.lineTo(...onPage(point));
    pdf.stroke(colour);
  }
  pdf.restore();
}

function drawSlot(paper, { slot, photo, jpeg }, box, { writeTime }) {
  const { pdf } = paper;
  pdf.rect(box.x, box.y, box.width, box.height).fill(COLOURS.panel);
  if (jpeg) {
    drawMarks(pdf, photo.marks, drawFitted(pdf, jpeg, box));
  } else {
    const words = photo ? "This photo's file could not be read" : `No ${WORDS[slot]} photo`;
    const style = { weight: 'bold', colour: UNFINISHED_COLOUR, width: box.width, align: 'center' };
    paper.line(words, box.x, box.y + box.height / 2 - 5, style);
  }
  if (!photo) return;
  const y = box.y + box.height + 3;
  paper.line(WORDS[slot].toUpperCase(), box.x, y, { weight: 'bold', size: 7.5, width: 40 });
  const facts = [`Taken ${writeTime(photo.capturedAt)}`, WORDS[photo.source], photo.addedByName];
  const style = { size: 7.5, colour: COLOURS.muted, width: box.width - 40, align: 'right' };
  paper.line(facts.filter(Boolean).join(' · '), box.x + 40, y, style);
  paper.line(`SHA-256 ${photo.sha256}`, box.x, y + 10, { ...style, size: 5.5, width: box.width });
}

/** One entry, kept on one page. `jpegs` holds the printed photo of each filled slot. */
export function drawEntry(paper, entry, { closeUp, jpegs }, logbook) {
  paper.makeRoom(0);
  const detailWidth = paper.width - CLOSE_UP.width - GAP;
  const [details, notes] = [detailRows(entry, logbook), noteRows(entry)];
  const heightOf = (rows, width) => rows.reduce((sum, row) => sum + paper.rowHeight(row, width), 0);
  const topHeight = Math.max(heightOf(details, detailWidth), CLOSE_UP.height + 4);
  const photoHeight = entry.beforePhoto ? PHOTO_HEIGHT : EMPTY_SLOT_HEIGHT;
  const slotsHeight = 6 + photoHeight + (entry.beforePhoto ? CAPTION_HEIGHT : 0);
  paper.makeRoom(BAND_HEIGHT + topHeight + heightOf(notes, paper.width) + slotsHeight);

  drawHeading(paper, entry);
  const top = paper.y;
  const closeUpBox = { ...CLOSE_UP, x: MARGIN + paper.width - CLOSE_UP.width, y: top + 4 };
  drawCloseUp(paper, closeUp, entry.status, closeUpBox);
  for (const row of details) paper.row(row, detailWidth);
  paper.y = top + topHeight;
  for (const row of notes) paper.flowRow(row);
  // Only an entry that is taller than a page has no room left here.
  paper.makeRoom(slotsHeight);

  const width = (paper.width - GAP) / 2;
  SLOTS.forEach((slot, index) => {
    const box = { x: MARGIN + index * (width + GAP), y: paper.y + 6, width, height: photoHeight };
    drawSlot(paper, { slot, photo: entry[`${slot}Photo`], jpeg: jpegs[slot] }, box, logbook);
  });
  paper.y += slotsHeight + GAP;
}
