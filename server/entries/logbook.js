import { sql } from 'kysely';
import { object } from 'yup';
import { choice, text, uuid } from '#rules/fields';
import { labelSearchText, wholeLabel } from '#rules/labels';
import { ENTRY_STATUSES, SLOTS } from '#rules/vocabulary';
import { contains, whereGiven } from '../database/search.js';
import { valid } from '../http/input.js';
import { readPage, textKey } from '../http/paging.js';

const filterSchema = object({
  floorPlanId: uuid(),
  status: choice(ENTRY_STATUSES),
  search: text(200),
});
const orderSchema = object({ order: choice(['oldest', 'newest']) });

export const LOGBOOK_ORDER = [textKey('entries.createdAt'), textKey('entries.id')];

/** The entries that the caller may see, without the deleted. */
export const liveEntries = (request, tx) =>
  request.visible('entries', tx).where('entries.deletedAt', 'is', null);

function entriesIn(request, place) {
  const entries = liveEntries(request);
  if (!place.buildingId || request.caller.role !== 'technician') {
    return whereGiven(entries, 'entries', place);
  }
  // A technician's are few of a building's entries, and quicker to find by their projects.
  const projects = whereGiven(request.visible('projects'), 'projects', place).select('projects.id');
  return entries.where('entries.projectId', 'in', projects);
}

// As many characters as the shortest label has. Unlike a range, it suits any collation.
const startOf = (label) => sql`lower(substr(${label}, 1, 6))`;

/** A whole label is looked up in an index. A part of one is looked for in every label. */
function withLabel(db, entries, typed) {
  const found = entries.where(contains(db, 'entries.label', labelSearchText(typed)));
  const label = wholeLabel(typed);
  return label ? found.where(startOf(sql.ref('entries.label')), '=', startOf(label)) : found;
}

/**
 * The caller's entries in `place` (`{ projectId }`, `{ buildingId }` or `{ floorPlanId }`), by the
 * filters in the request's query.
 */
export function selectLogbook(request, place) {
  const { search, ...filters } = valid(filterSchema, request.query);
  const query = whereGiven(entriesIn(request, place), 'entries', filters);
  return search ? withLabel(request.server.db, query, search) : query;
}

/** A row's `record` as `caller` may read it. A planner's review comment is for staff. */
export function presentEntry({ record }, caller) {
  const entry = JSON.parse(record);
  return caller.role === 'client' ? { ...entry, sentBack: null } : entry;
}

/** Entries for the caller; staff also learn which slots have a photo waiting on a tablet. */
export async function presentEntries({ server, caller }, rows) {
  const entries = rows.map((row) => presentEntry(row, caller));
  if (caller.role === 'client' || entries.length === 0) return entries;
  const ids = entries.map((entry) => entry.id);
  const waiting = await server.db
    .selectFrom('waitingPhotos')
    .innerJoin('entries', 'entries.id', 'waitingPhotos.entryId')
    .innerJoin('assignments', (join) =>
      join
        .onRef('assignments.projectId', '=', 'entries.projectId')
        .onRef('assignments.technicianId', '=', 'waitingPhotos.technicianId'),
    )
    .select(['entryId', 'slot'])
    .where('entryId', 'in', ids)
    .execute();
  const isWaiting = new Set(waiting.map(({ entryId, slot }) => `${entryId} ${slot}`));
  return entries.map((entry) => ({
    ...entry,
    photosUploading: SLOTS.filter((slot) => isWaiting.has(`${entry.id} ${slot}`)),
  }));
}

// Apart, so that PostgreSQL can pass over the entries that do not match in the index alone.
const recordById = (eb) =>
  eb
    .selectFrom('entries as whole')
    .select('whole.record')
    .whereRef('whole.id', '=', 'entries.id')
    .as('record');

/** One page of the logbook of `place`, by the `limit`, `after` and `order` in `params`. */
export async function readLogbookPage(request, place, params = request.query) {
  const direction = valid(orderSchema, params).order === 'newest' ? 'desc' : 'asc';
  const query = selectLogbook(request, place).select(recordById);
  const page = await readPage(query, params, LOGBOOK_ORDER, direction);
  return { ...page, items: await presentEntries(request, page.items) };
}

export async function readPins(request, place) {
  const items = await selectLogbook(request, place)
    .select(['id', 'label', 'floorPlanId', 'x', 'y', 'status', 'planRevision', 'pinNeedsCheck'])
    .orderBy('createdAt')
    .execute();
  return { items };
}
