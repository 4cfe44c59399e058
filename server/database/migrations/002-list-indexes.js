import { sql } from 'kysely';

// Each list reads its page from an index in its own order, so that it costs the same in any firm.
// An expression must be written as its query writes it.

const byName = [sql`lower("name")`, 'id'];
const PROJECT_DATE = sql`((case when "status" = 'done' then 'done' else '' end) || coalesce("plannedDate", '9999-99-99'))`;
const byDate = [PROJECT_DATE, 'createdAt', 'id'];
const byAge = ['createdAt', 'id', 'deletedAt'];
const LABEL_START = sql`lower(substr("label", 1, 6))`;

const REPLACED = ['buildings_organisationId', 'entries_buildingId', 'entries_floorPlanId'];

const INDEXES = {
  organisations: { byName },
  users: { byName },
  buildings: { byName, ofClient: ['organisationId', ...byName] },
  maintenanceItems: { byName },
  floorPlans: { byPosition: ['position', 'id'] },
  documents: { byAge: ['uploadedAt', 'id'] },
  projects: { byDate, ofBuilding: ['buildingId', ...byDate], withStatus: ['status', ...byDate] },
  entries: {
    ofBuilding: ['buildingId', ...byAge, 'label', 'projectId'],
    ofBuildingWithLabel: ['buildingId', LABEL_START, ...byAge, 'label', 'projectId'],
    ofBuildingWithStatus: ['buildingId', 'status', ...byAge, 'floorPlanId'],
    ofFloor: ['floorPlanId', 'buildingId', ...byAge],
  },
};

export async function up(db) {
  for (const name of REPLACED) await db.schema.dropIndex(name).execute();
  for (const [table, indexes] of Object.entries(INDEXES)) {
    for (const [name, parts] of Object.entries(indexes)) {
      const columns = parts.map((part) => (typeof part === 'string' ? sql.ref(part) : part));
      await db.schema
        .createIndex(`${table}_${name}`)
        .on(table)
        .expression(sql.join(columns))
        .execute();
    }
  }
}
