import { object } from 'yup';
import { between, wholeNumber } from '#rules/fields';
import { ROLES } from '#rules/vocabulary';
import { today } from '../buildings/queries.js';
import { prepared } from '../database/prepared.js';
import { presentEntry } from '../entries/logbook.js';
import { valid } from '../http/input.js';
import { visible } from '../http/scope.js';
import { presentProject, selectProjects, withFloorPlans } from '../projects/queries.js';
import { readCounters, readCursor } from './cursor.js';

const PAGE = { usualEntries: 2000, mostEntries: 10_000, mostCharacters: 16_000_000 };

const pageSchema = object({
  limit: wholeNumber(`Use a limit from 1 to ${PAGE.mostEntries}`, between(1, PAGE.mostEntries)),
});

/** A prepared query over what a caller may see of `table`. Each role has its own. */
function preparedVisible(table, build) {
  const forRole = (role) =>
    prepared((db, given) => {
      const caller = { role, id: given.id, organisationId: given.organisationId };
      return build(visible(db, caller, table), given);
    });
  const queries = Object.fromEntries(ROLES.map((role) => [role, forRole(role)]));
  return (db, caller, values) => queries[caller.role](db, { ...caller, ...values });
}

const projectsInScope = preparedVisible('projects', (query) => query.select(['id', 'seq']));

const entriesBetween = preparedVisible('entries', (query, { since, until, limit }) =>
  query
    .select(['id', 'projectId', 'seq', 'deletedAt', 'record'])
    .where('seq', '>', since)
    .where('seq', '<=', until)
    .orderBy('seq')
    .limit(limit),
);

/** The next entries to pull, and the sequence number that they reach. */
async function readEntries(db, caller, { since, until, limit }) {
  if (since === until) return { rows: [], reached: until, hasMore: false };
  const found = await entriesBetween(db, caller, { since, until, limit: limit + 1 });
  const rows = [];
  let characters = 0;
  for (const row of found) {
    if (rows.length === limit || characters > PAGE.mostCharacters) break;
    rows.push(row);
    characters += row.record?.length ?? 0;
  }
  const hasMore = rows.length < found.length;
  return { rows, reached: hasMore ? rows.at(-1).seq : until, hasMore };
}

/** A changed project comes no later than its first entry, whatever its own number. */
async function readChangedProjects(request, since, { rows, reached, hasMore }) {
  const { server: app, caller } = request;
  let query = selectProjects(app.db, caller).where('projects.seq', '>', since);
  if (hasMore) {
    const needed = [...new Set(rows.map((row) => row.projectId))];
    query = query.where((eb) => eb('projects.seq', '<=', reached).or('projects.id', 'in', needed));
  }
  const date = today(app);
  const projects = (await query.execute()).map((row) => presentProject(row, caller, date));
  return withFloorPlans(app.db, projects);
}

/**
 * Answers `GET /projects?updatedSince=`. Everything up to the counter is committed, and whatever
 * changes while this reads gets a later number, so the next pull has it and no snapshot is needed.
 */
export async function sendPull(request, reply) {
  const { server, caller, query } = request;
  const limit = valid(pageSchema, query).limit ?? PAGE.usualEntries;
  const counters = await readCounters(server.db);
  const since = readCursor(query.updatedSince, counters);
  const page = await readEntries(server.db, caller, { since, until: counters.seq, limit });
  const inScope = await projectsInScope(server.db, caller);
  const anyChanged = inScope.some((project) => project.seq > since);

  const rest = JSON.stringify({
    items: anyChanged ? await readChangedProjects(request, since, page) : [],
    deletedEntryIds: page.rows.filter((row) => row.deletedAt).map((row) => row.id),
    projectIds: inScope.map((project) => project.id),
    cursor: `${counters.epoch}.${page.reached}`,
    hasMore: page.hasMore,
  });
  // Staff get each entry as it is stored, so nothing is parsed or serialised again.
  const asText = (row) =>
    caller.role === 'client' ? JSON.stringify(presentEntry(row, caller)) : row.record;
  const entries = page.rows.filter((row) => !row.deletedAt).map(asText);
  return reply.type('application/json').send(`{"entries":[${entries.join()}],${rest.slice(1)}`);
}
