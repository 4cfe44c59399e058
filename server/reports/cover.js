import { BAND_HEIGHT, COLOURS, filledRows, GAP, MARGIN } from './paper.js';
import { WORDS } from './words.js';

const SECTION_GAP = 16;

const oneLine = (text) => text.replaceAll('\n', ' ');

function drawMasthead(paper, project) {
  const { pdf, width } = paper;
  const titleStyle = { weight: 'bold', size: 22, colour: COLOURS.white, width };
  const title = oneLine(project.title);
  const bottom = 70 + paper.heightOf(title, titleStyle) + 46;
  pdf.rect(0, 0, pdf.page.width, bottom).fill(COLOURS.navy);
  pdf.rect(0, bottom, pdf.page.width, 4).fill(COLOURS.gold);
  const smallStyle = { size: 11, colour: '#C5D8EA', width };
  paper.line('FIRE-STOPPING LOGBOOK', MARGIN, 48, { ...smallStyle, weight: 'bold' });
  paper.text(title, MARGIN, 70, titleStyle);
  paper.line(project.buildingName, MARGIN, bottom - 38, smallStyle);
  paper.y = bottom + 28;
}

function drawSection(paper, title, rows) {
  paper.makeRoom(3 * BAND_HEIGHT);
  paper.band(title);
  paper.y += GAP / 2;
  for (const row of filledRows(rows)) paper.flowRow(row);
  paper.y += SECTION_GAP;
}

const countOf = (entries, status) => entries.filter((entry) => entry.status === status).length;

function totalRows(entries, { filters, project }) {
  const finished = countOf(entries, 'finished');
  const ofAll = filters.length > 0 ? ` of the project's ${project.entryCount}` : '';
  const unfinished = ['before_taken', 'open']
    .map((status) => `${countOf(entries, status)} ${WORDS[status]}`)
    .join(', ');
  const left = entries.length - finished;
  return [
    ['Filtered by', filters.join('; ')],
    ['Entries', `${entries.length}${ofAll}`],
    ['Finished', String(finished)],
    ['Not finished', left > 0 ? `${left} (${unfinished})` : '0'],
  ];
}

/** Client, building, dates and totals. `entries` are oldest first. */
export function drawCover(paper, logbook, entries, floors) {
  const { project, writeTime, madeAt, timeZone } = logbook;
  paper.newPage();
  drawMasthead(paper, project);
  drawSection(paper, 'CLIENT AND BUILDING', [
    ['Client', project.organisationName],
    ['Building', project.buildingName],
    ['Address', `${project.street}, ${project.city} ${project.postcode}`],
  ]);
  drawSection(paper, 'PROJECT', [
    ['Status', WORDS[project.status]],
    ['Technician', project.technicianName],
    ['Planned', project.plannedDate],
    ['First entry', writeTime(entries[0]?.createdAt)],
    ['Last entry', writeTime(entries.at(-1)?.createdAt)],
    ['Completed', writeTime(project.completedAt) ?? 'Not completed'],
    ['Report made', writeTime(madeAt)],
    ['Time zone', timeZone],
  ]);
  drawSection(paper, 'TOTALS', totalRows(entries, logbook));
  if (floors.length === 0) return;
  const floorRow = ({ plan, entries: own }) => [
    `${countOf(own, 'finished')} of ${own.length}`,
    plan.floorLabel,
  ];
  drawSection(paper, 'FINISHED ON EACH FLOOR', floors.map(floorRow));
}
