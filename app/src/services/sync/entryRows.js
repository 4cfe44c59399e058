// An entry's row is `{ id, projectId, label, server, version, deleted }`. It outlives the server's
// copy, so that a late answer revives nothing and a late save is not taken for a new entry.

export const newRow = (id, projectId) => ({
  id,
  projectId,
  label: null,
  server: null,
  version: 0,
  deleted: false,
});

export const toRow = (stored) => ({
  id: stored.id,
  projectId: stored.project_id,
  label: stored.label,
  server: JSON.parse(stored.server),
  version: stored.version,
  deleted: Boolean(stored.deleted),
});

export const withCopy = (row, entry) => ({
  ...row,
  label: entry.label,
  server: entry,
  version: entry.version,
  deleted: false,
});

/** Only a pull with a later `version` than this can bring the entry back. */
export const asDeleted = (row, version) => ({ ...row, server: null, version, deleted: true });

/** Pulls and acknowledgements overtake one another, so a copy may be older than the row's. */
export const isNewer = (entry, row) => entry.version > row.version;

export async function readRows(query, ids) {
  const stored = await query(
    `select id, project_id, label, server, version, deleted from entries
     where id in (select value from json_each($ids))`,
    { ids: JSON.stringify(ids) },
  );
  return stored.map(toRow);
}

const toPin = ({ id, label, floorPlanId, x, y, planRevision, status, sentBack }) =>
  JSON.stringify({ id, label, floorPlanId, x, y, planRevision, status, sentBack });

function toColumns({ row, shown }) {
  const awaitsAfter = row.server?.status === 'before_taken';
  return [
    row.id,
    row.projectId,
    row.label,
    row.server,
    row.version,
    Number(row.deleted),
    awaitsAfter ? row.server.beforePhotoUrl : null,
    awaitsAfter ? row.server.beforePhoto.sha256 : null,
    shown?.status,
    shown?.floorPlanId,
    shown?.createdAt,
    shown && toPin(shown),
  ];
}

/** Writes `[{ row, shown }]` in one statement. */
export function writeRows(query, changes) {
  return query(
    `insert into entries (id, project_id, label, server, version, deleted, before_url,
       before_sha256, status, floor_plan_id, created_at, pin)
     select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11
     from json_each($rows) where true
     on conflict (id) do update set
       label = excluded.label, server = excluded.server, version = excluded.version,
       deleted = excluded.deleted, before_url = excluded.before_url,
       before_sha256 = excluded.before_sha256, status = excluded.status,
       floor_plan_id = excluded.floor_plan_id, created_at = excluded.created_at, pin = excluded.pin`,
    { rows: JSON.stringify(changes.map(toColumns)) },
  );
}
