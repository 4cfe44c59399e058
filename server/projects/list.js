import { sql } from 'kysely';
import { object } from 'yup';
import { choice, flag, text, uuid } from '#rules/fields';
import { PROJECT_STATUSES } from '#rules/vocabulary';
import { buildingMatches } from '../buildings/queries.js';
import { contains, whereGiven } from '../database/search.js';
import { valid } from '../http/input.js';
import { nameKey, readPageOfParts, textKey } from '../http/paging.js';
import { presentProject, selectAssignedProjects, selectProjects } from './queries.js';

// Years of done work come after what is still to do.
const BY_DATE = [
  textKey(
    sql`((case when "status" = 'done' then 'done' else '' end) || coalesce("plannedDate", '9999-99-99'))`,
  ),
  textKey('projects.createdAt'),
  textKey('projects.id'),
];

const NOBODY = textKey(sql`coalesce("projects"."technicianId", '')`);

const selectUnassigned = (db, caller) =>
  selectProjects(db, caller).where('projects.technicianId', 'is', null);

/** The parts of the list in each order. The unassigned come apart, so that indexes order the rest. */
const ORDERS = {
  plannedDate: [[selectProjects, BY_DATE]],
  technician: [
    [selectUnassigned, [NOBODY, NOBODY, ...BY_DATE]],
    [selectAssignedProjects, [nameKey('users.name'), textKey('users.id'), ...BY_DATE]],
  ],
};

/** Looks through each building and user once, however many projects they have. */
function matching(db, search) {
  const buildings = db.selectFrom('buildings').select('id').where(buildingMatches(db, search));
  const users = db
    .selectFrom('users')
    .select('id')
    .where(contains(db, 'name', search));
  return (eb) =>
    eb.or([
      contains(db, 'title', search),
      eb('projects.buildingId', 'in', buildings),
      eb('projects.technicianId', 'in', users),
    ]);
}

const listSchema = object({
  status: choice(PROJECT_STATUSES),
  technicianId: uuid(),
  buildingId: uuid(),
  organisationId: uuid(),
  unassigned: flag(),
  search: text(200),
  order: choice(Object.keys(ORDERS)),
});

function lacksTechnician(eb) {
  const unavailable = eb
    .selectFrom('users')
    .select('id')
    .where((user) => user('active', '=', false).or('role', '!=', 'technician'));
  return eb.and([
    eb('projects.status', '!=', 'done'),
    eb('projects.technicianId', 'is', null).or('projects.technicianId', 'in', unavailable),
  ]);
}

function filtered(db, projects, { search, unassigned, organisationId, ...filters }) {
  let query = whereGiven(whereGiven(projects, 'projects', filters), 'site', { organisationId });
  if (unassigned) query = query.where(lacksTechnician);
  return search ? query.where(matching(db, search)) : query;
}

export async function listProjects(db, caller, params, today) {
  const { order, ...filters } = valid(listSchema, params);
  const parts = ORDERS[order ?? 'plannedDate'].map(([select, keys]) => [
    filtered(db, select(db, caller), filters),
    keys,
  ]);
  const page = await readPageOfParts(parts, params);
  return { ...page, items: page.items.map((row) => presentProject(row, caller, today)) };
}
