import { dateIn, maintenanceCounts, maintenanceStatus } from '#rules/maintenance';
import { contains } from '../database/search.js';
import { visible } from '../http/scope.js';

export const today = (app) => dateIn(app.settings.timeZone, new Date(app.now()));

/** The buildings that `caller` may see, each with its `organisationName`. */
export const selectBuildings = (db, caller) =>
  visible(db, caller, 'buildings')
    .innerJoin('organisations', 'organisations.id', 'buildings.organisationId')
    .selectAll('buildings')
    .select('organisations.name as organisationName');

/** Whether a building's name, street, city or client holds the text `search`. */
export function buildingMatches(db, search) {
  const holds = (column) => contains(db, column, search);
  const clients = db.selectFrom('organisations').select('id').where(holds('name'));
  return (eb) => eb.or(['name', 'street', 'city'].map(holds)).or('organisationId', 'in', clients);
}

/** Adds what the dashboard needs of a building's projects, as far as `caller` may see them. */
export function withProjectTotals(query, db, caller) {
  const projects = visible(db, caller, 'projects').whereRef(
    'projects.buildingId',
    '=',
    'listed.id',
  );
  return db
    .selectFrom(query.as('listed'))
    .selectAll('listed')
    .select([
      projects.select(db.fn.countAll().as('count')).as('projectCount'),
      projects
        .select('projects.id')
        .where('activityAt', 'is not', null)
        .orderBy('activityAt', 'desc')
        .limit(1)
        .as('latestProjectId'),
    ]);
}

export function groupBy(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return groups;
}

async function latestActivities(db, projectIds) {
  if (projectIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('projects')
    .innerJoin('entries', 'entries.id', 'projects.latestEntryId')
    .select(['entries.id as entryId', 'projectId', 'title as projectTitle', 'label'])
    .select(['entries.status', 'activityAt as at'])
    .where('projects.id', 'in', projectIds)
    .execute();
  return new Map(rows.map((row) => [row.projectId, row]));
}

/** Rows of `withProjectTotals` as the API gives them. */
export async function presentBuildings(app, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const items = await app.db
    .selectFrom('maintenanceItems')
    .select(['buildingId', 'nextDue', 'flagged'])
    .where('buildingId', 'in', ids)
    .execute();
  const itemsOf = groupBy(items, 'buildingId');
  const latestIds = rows.map((row) => row.latestProjectId).filter(Boolean);
  const activities = await latestActivities(app.db, latestIds);
  const date = today(app);

  return rows.map(({ latestProjectId, ...building }) => {
    const own = itemsOf.get(building.id) ?? [];
    return {
      ...building,
      maintenance: maintenanceCounts(own.map((item) => maintenanceStatus(item.nextDue, date))),
      flaggedCount: own.filter((item) => item.flagged).length,
      latestActivity: activities.get(latestProjectId) ?? null,
    };
  });
}
