import { sql } from 'kysely';
import { object } from 'yup';
import { choice, flag, text, uuid } from '#rules/fields';
import { isLate } from '#rules/projectStatus';
import { PROJECT_STATUSES } from '#rules/vocabulary';
import { plansOfBuildings } from '../buildings/plans.js';
import { groupBy } from '../buildings/queries.js';
import { columnsOf } from '../database/prepared.js';
import { contains, whereGiven } from '../database/search.js';
import { valid } from '../http/input.js';
import { readPage, textKey } from '../http/paging.js';
import { oneOf, visible } from '../http/scope.js';

const READABLE = [
  ...['id', 'buildingId', 'title', 'instructions', 'technicianId', 'technicianName', 'plannedDate'],
  ...['status', 'completedAt', 'createdAt', 'updatedAt', 'entryCount', 'finishedCount'],
];
const OF_BUILDING = ['organisationId', 'street', 'postcode', 'city', 'organisationName'];

/** The projects that `caller` may see, with all that `presentProject` needs. */
export const selectProjects = (db, caller) =>
  visible(db, caller, 'projects')
    .innerJoin('buildings as site', 'site.id', 'projects.buildingId')
    .innerJoin('organisations', 'organisations.id', 'site.organisationId')
    .leftJoin('users', 'users.id', 'projects.technicianId')
    .leftJoin('tabletReports', 'tabletReports.technicianId', 'projects.technicianId')
    .selectAll('projects')
    .select(['site.name as buildingName', 'site.createdAt as buildingCreatedAt'])
    .select(['site.organisationId', 'street', 'postcode', 'city'])
    .select('organisations.name as organisationName')
    .select(['users.name as technicianName', 'users.active', 'users.role'])
    .select(['reportedAt', 'tabletReports.projects as reportedProjects']);

function arrival({ id, technicianId, assignedAt, reportedAt, reportedProjects }) {
  if (!technicianId) return null;
  const { readyProjectIds = [], waitingByProject = {} } = JSON.parse(reportedProjects ?? '{}');
  return {
    // A report from before the assignment is about an earlier one.
    readyOffline: reportedAt >= assignedAt && readyProjectIds.includes(id),
    lastSyncAt: reportedAt,
    waiting: waitingByProject[id] ?? 0,
  };
}

const forPlanners = (row, today) => ({
  needsTechnician: row.status !== 'done' && !(row.active && row.role === 'technician'),
  late: isLate(row, today),
  arrival: arrival(row),
});

export const presentProject = (row, caller, today) => ({
  ...columnsOf(row, READABLE),
  assignedAt: row.technicianId && row.assignedAt,
  canDelete: !row.assignedAt,
  building: {
    id: row.buildingId,
    name: row.buildingName,
    ...columnsOf(row, OF_BUILDING),
    createdAt: row.buildingCreatedAt,
  },
  ...(caller.role === 'planner' && forPlanners(row, today)),
});

export async function withFloorPlans(db, projects) {
  if (projects.length === 0) return [];
  const buildingIds = [...new Set(projects.map((project) => project.buildingId))];
  const plans = groupBy(await plansOfBuildings(db, buildingIds), 'buildingId');
  return projects.map((each) => ({ ...each, floorPlans: plans.get(each.buildingId) ?? [] }));
}

const assignmentsOf = (db, projectId) =>
  db
    .selectFrom('assignments')
    .leftJoin('users as technician', 'technician.id', 'assignments.technicianId')
    .innerJoin('users as planner', 'planner.id', 'assignments.assignedBy')
    .select(['technicianId', 'technician.name as technicianName'])
    .select(['planner.name as assignedByName', 'assignedAt'])
    .where('projectId', '=', projectId)
    .orderBy('seq')
    .execute();

export async function readProject(db, caller, id, today) {
  const row = await oneOf(selectProjects(db, caller), 'projects', id);
  const [project] = await withFloorPlans(db, [presentProject(row, caller, today)]);
  if (caller.role !== 'planner') return project;
  return { ...project, assignments: await assignmentsOf(db, id) };
}

// Years of done work come after what is still to do.
const BY_DATE = [
  textKey(sql`case when ${sql.ref('status')} = 'done' then 'done' else '' end`),
  textKey(sql`coalesce(${sql.ref('plannedDate')}, '9999-99-99')`),
  textKey('projects.createdAt'),
  textKey('projects.id'),
];

const ORDERS = {
  plannedDate: BY_DATE,
  technician: [
    textKey(sql`coalesce(lower(${sql.ref('users.name')}), '')`),
    textKey(sql`coalesce(${sql.ref('projects.technicianId')}, '')`),
    ...BY_DATE,
  ],
};

const SEARCHED = ['title', 'site.name', 'street', 'city', 'organisations.name', 'users.name'];

const listSchema = object({
  status: choice(PROJECT_STATUSES),
  technicianId: uuid(),
  buildingId: uuid(),
  organisationId: uuid(),
  unassigned: flag(),
  search: text(200),
  order: choice(Object.keys(ORDERS)),
});

const lacksTechnician = (eb) =>
  eb.and([
    eb('status', '!=', 'done'),
    eb.or([eb('users.id', 'is', null), eb('active', '=', false), eb('role', '!=', 'technician')]),
  ]);

export async function listProjects(db, caller, params, today) {
  const { search, unassigned, order, organisationId, ...filters } = valid(listSchema, params);
  let query = whereGiven(selectProjects(db, caller), 'projects', filters);
  query = whereGiven(query, 'site', { organisationId });
  if (unassigned) query = query.where(lacksTechnician);
  if (search) query = query.where((eb) => eb.or(SEARCHED.map((name) => contains(name, search))));
  const page = await readPage(query, params, ORDERS[order ?? 'plannedDate']);
  return { ...page, items: page.items.map((row) => presentProject(row, caller, today)) };
}
