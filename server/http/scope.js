import { isUuid } from '#rules/fields';
import { Problem } from './problems.js';

const everything = (eb) => eb.and([]);
const nothing = (eb) => eb.or([]);

/** Rows of `table` whose `column` names a row of `parent` that the caller may see. */
const under = (table, column, parent) => (eb, caller) =>
  eb.exists(
    eb
      .selectFrom(parent)
      .select(`${parent}.id`)
      .whereRef(`${parent}.id`, '=', `${table}.${column}`)
      .where((inner) => SCOPES[caller.role][parent](inner, caller)),
  );

const ofBuilding = (table) => under(table, 'buildingId', 'buildings');

const ownProjects = (eb, { id }) => eb('projects.technicianId', '=', id);

/** What each role may see of each table. A table that is not named here is hidden from it. */
const SCOPES = {
  planner: {
    users: everything,
    organisations: everything,
    buildings: everything,
    projects: everything,
    floorPlans: everything,
    documents: everything,
    maintenanceItems: everything,
    entries: everything,
    photos: everything,
    heldWork: everything,
  },
  technician: {
    buildings: (eb, caller) =>
      eb(
        'buildings.id',
        'in',
        eb
          .selectFrom('projects')
          .select('projects.buildingId')
          .where((inner) => ownProjects(inner, caller)),
      ),
    projects: ownProjects,
    floorPlans: ofBuilding('floorPlans'),
    documents: ofBuilding('documents'),
    maintenanceItems: ofBuilding('maintenanceItems'),
    entries: (eb, { id }) => eb('entries.technicianId', '=', id),
    photos: (eb, caller) =>
      eb.and([eb('photos.held', '=', false), under('photos', 'entryId', 'entries')(eb, caller)]),
  },
  client: {
    organisations: (eb, { organisationId }) => eb('organisations.id', '=', organisationId),
    buildings: (eb, { organisationId }) => eb('buildings.organisationId', '=', organisationId),
    projects: (eb, caller) =>
      eb.and([eb('projects.status', '!=', 'draft'), ofBuilding('projects')(eb, caller)]),
    floorPlans: ofBuilding('floorPlans'),
    documents: ofBuilding('documents'),
    maintenanceItems: ofBuilding('maintenanceItems'),
    entries: under('entries', 'projectId', 'projects'),
    // Replaced photos belong to the history, which is for staff.
    photos: (eb, caller) =>
      eb.exists(
        eb
          .selectFrom('entries')
          .select('entries.id')
          .whereRef('entries.id', '=', 'photos.entryId')
          .where('entries.deletedAt', 'is', null)
          .where('photos.id', 'in', [
            eb.ref('entries.beforePhotoId'),
            eb.ref('entries.afterPhotoId'),
          ])
          .where((inner) => SCOPES.client.entries(inner, caller)),
      ),
  },
};

/** A select over the rows of `table` that `caller` may see. Every read starts here. */
export const visible = (db, caller, table) =>
  db.selectFrom(table).where((eb) => (SCOPES[caller.role][table] ?? nothing)(eb, caller));

/** The row of `query` with this id. Missing and out of scope are the same 404. */
export async function oneOf(query, table, id) {
  const row = isUuid(id) && (await query.where(`${table}.id`, '=', id).executeTakeFirst());
  if (!row) throw new Problem('not_found');
  return row;
}

/** Gives handlers `request.visible(table)` and `request.find(table, id)`. In a write, pass `tx`. */
export function addScope(app) {
  app.decorateRequest('visible', function (table, tx = app.db) {
    return visible(tx, this.caller, table);
  });
  app.decorateRequest('find', function (table, id, tx) {
    return oneOf(this.visible(table, tx).selectAll(table), table, id);
  });
  app.addHook('onRequest', (request, reply, done) => {
    request.params.id &&= request.params.id.toLowerCase();
    done();
  });
}
