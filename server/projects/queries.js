import { isLate } from '#rules/projectStatus';
import { plansOfBuildings } from '../buildings/plans.js';
import { groupBy } from '../buildings/queries.js';
import { columnsOf } from '../database/prepared.js';
import { oneOf, visible } from '../http/scope.js';

const READABLE = [
  ...['id', 'buildingId', 'title', 'instructions', 'technicianId', 'technicianName', 'plannedDate'],
  ...['status', 'completedAt', 'createdAt', 'updatedAt', 'entryCount', 'finishedCount'],
];
const OF_BUILDING = ['organisationId', 'street', 'postcode', 'city', 'organisationName'];

const withDetails = (projectsAndUsers) =>
  projectsAndUsers
    .innerJoin('buildings as site', 'site.id', 'projects.buildingId')
    .innerJoin('organisations', 'organisations.id', 'site.organisationId')
    .leftJoin('tabletReports', 'tabletReports.technicianId', 'projects.technicianId')
    .selectAll('projects')
    .select(['site.name as buildingName', 'site.createdAt as buildingCreatedAt'])
    .select(['site.organisationId', 'street', 'postcode', 'city'])
    .select('organisations.name as organisationName')
    .select(['users.name as technicianName', 'users.active', 'users.role'])
    .select(['reportedAt', 'tabletReports.projects as reportedProjects']);

/** The projects that `caller` may see, with all that `presentProject` needs. */
export const selectProjects = (db, caller) =>
  withDetails(
    visible(db, caller, 'projects').leftJoin('users', 'users.id', 'projects.technicianId'),
  );

/** Those that have a technician. A cross join makes SQLite go through them by technician. */
export const selectAssignedProjects = (db, caller) =>
  withDetails(
    db
      .selectFrom('users')
      .crossJoin(visible(db, caller, 'projects').selectAll().as('projects'))
      .whereRef('users.id', '=', 'projects.technicianId'),
  );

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
