import { ENTRY_STATUSES } from '#rules/vocabulary';
import { COLOURS, GAP, MARGIN } from './paper.js';
import { drawPin } from './pins.js';
import { placeLabels } from './placeLabels.js';
import { WORDS } from './words.js';

const MOST_PINS_A_SHEET = 80;
const PIN_RADIUS = 3;
const LABEL = { weight: 'bold', size: 6.5, colour: COLOURS.navy, height: 9.5, padding: 2 };
// Twice an issued label. Another client may send a longer one, which the entry prints in full.
const WIDEST_LABEL = 70;
const KEY_HEIGHT = 16;
// An enlarged part shows this much of the plan around its pins, and at most four times as large.
const SURROUND = 0.08;
const LEAST_SHARE = 0.25;

function extent(entries, axis) {
  const [least, most] = entries.reduce(
    ([low, high], entry) => [Math.min(low, entry[axis]), Math.max(high, entry[axis])],
    [1, 0],
  );
  return { middle: (least + most) / 2, size: most - least };
}

/** Halves a floor's entries across their longer extent until each part fits on a sheet. */
export function splitIntoSheets(entries) {
  if (entries.length <= MOST_PINS_A_SHEET) return [entries];
  const axis = extent(entries, 'x').size >= extent(entries, 'y').size ? 'x' : 'y';
  const sorted = entries.toSorted((a, b) => a[axis] - b[axis]);
  const half = Math.ceil(sorted.length / 2);
  return [sorted.slice(0, half), sorted.slice(half)].flatMap(splitIntoSheets);
}

/** Where the whole image lies on the page: fitted to `frame`, or enlarged around `entries`. */
function imageArea(plan, frame, entries) {
  const fitScale = (shareX, shareY) =>
    Math.min(frame.width / (plan.widthPx * shareX), frame.height / (plan.heightPx * shareY));
  const spread = (axis) => (entries ? extent(entries, axis) : { middle: 0.5, size: 1 });
  const share = (axis) => Math.min(1, Math.max(LEAST_SHARE, spread(axis).size + 2 * SURROUND));
  const scale = fitScale(share('x'), share('y'));
  const [width, height] = [plan.widthPx * scale, plan.heightPx * scale];
  const start = (axis, size, room) => {
    if (size <= room) return frame[axis] + (room - size) / 2;
    return frame[axis] + Math.min(0, Math.max(room - size, room / 2 - spread(axis).middle * size));
  };
  return { x: start('x', width, frame.width), y: start('y', height, frame.height), width, height };
}

function drawLabelledPins(paper, entries, area, frame) {
  const { pdf } = paper;
  const pins = entries.map((entry) => ({
    x: area.x + entry.x * area.width,
    y: area.y + entry.y * area.height,
    width: Math.min(WIDEST_LABEL, paper.widthOf(entry.label, LABEL)) + 2 * LABEL.padding,
    height: LABEL.height,
  }));
  const places = placeLabels(pins, frame, PIN_RADIUS);
  // The white underlay lifts a leader off the drawing's own lines.
  for (const [colour, width] of [
    [COLOURS.white, 1.4],
    [COLOURS.navy, 0.5],
  ]) {
    for (const { leader } of places) {
      pdf.moveTo(leader.from.x, leader.from.y).lineTo(leader.to.x, leader.to.y);
    }
    pdf.lineWidth(width).stroke(colour);
  }
  entries.forEach((entry, index) => {
    const { x, y, width, height } = places[index].box;
    drawPin(pdf, entry.status, pins[index].x, pins[index].y, PIN_RADIUS);
    pdf.lineWidth(0.5).roundedRect(x, y, width, height, 2);
    pdf.fillAndStroke(entry.status === 'finished' ? COLOURS.white : '#FFE9C7', COLOURS.navy);
    paper.line(entry.label, x, y + 1, { ...LABEL, width, align: 'center' });
  });
}

function drawKey(paper, y) {
  ENTRY_STATUSES.forEach((status, index) => {
    const x = MARGIN + 4 + index * 80;
    drawPin(paper.pdf, status, x, y + 5, 4);
    paper.line(WORDS[status], x + 8, y, { size: 8, width: 70 });
  });
}

/** Draws a floor's plan with its labelled pins, on as many sheets as keep them readable. */
export function* drawPlanSheets(paper, { plan, entries }, jpeg) {
  const { pdf } = paper;
  const image = pdf.openImage(jpeg);
  const sheets = splitIntoSheets(entries);
  for (const [index, shown] of sheets.entries()) {
    const isPart = sheets.length > 1;
    paper.newPage('landscape');
    const part = isPart ? `, part ${index + 1} of ${sheets.length}` : '';
    paper.band(`FLOOR PLAN · ${plan.floorLabel}${part}`);
    const height = paper.bottom - paper.y - GAP - KEY_HEIGHT;
    const frame = { x: MARGIN, y: paper.y + GAP, width: paper.width, height };
    const area = imageArea(plan, frame, isPart && shown);
    pdf.save().rect(frame.x, frame.y, frame.width, frame.height).clip();
    pdf.image(image, area.x, area.y, { width: area.width, height: area.height }).restore();
    pdf.lineWidth(0.5).rect(frame.x, frame.y, frame.width, frame.height).stroke(COLOURS.border);
    drawLabelledPins(paper, shown, area, frame);
    drawKey(paper, frame.y + frame.height + 6);
    yield;
  }
}
