import { labelSearchText } from '@bmf/rules/labels';
import { LIMITS } from '@bmf/rules/limits';
import { readRows, toRow } from './entryRows.js';
import { shownEntry } from './overlay.js';
import { syncState } from './queueItems.js';

// Sorts after every time and id.
const NEWEST = '~ ~';

export function createEntryReads({ store, user }) {
  return {
    get: (id) =>
      store.read(async (query, queue) => {
        const [row] = await readRows(query, [id]);
        return shownEntry(row, queue.itemsOf(id), user);
      }),

    /** With `entryIds`, as an event gives them, only those pins; one that is absent has gone. */
    pins: (projectId, { entryIds } = {}) =>
      store.read(async (query, queue) => {
        const [{ pins }] = entryIds
          ? await query(
              `select group_concat(pin) as pins from json_each($ids) as asked
               cross join entries on entries.id = asked.value where project_id = $projectId`,
              { projectId, ids: JSON.stringify(entryIds) },
            )
          : await query(
              'select group_concat(pin) as pins from entries where project_id = $projectId',
              { projectId },
            );
        return JSON.parse(`[${pins ?? ''}]`).map((pin) => ({
          ...pin,
          syncState: syncState(queue.itemsOf(pin.id)),
        }));
      }),

    list: (projectId, { floorPlanId, status, search, after, limit } = {}) =>
      store.read(async (query, queue) => {
        const pageSize = limit ?? LIMITS.defaultPageSize;
        const [createdAt, id] = (after || NEWEST).split(' ');
        const stored = await query(
          `select id, project_id, label, server, version, deleted from entries
           where project_id = $projectId and (created_at, id) < ($createdAt, $id)
             and ($floorPlanId is null or floor_plan_id = $floorPlanId)
             and ($status is null or status = $status)
             and ($search is null or instr(label, $search) > 0)
           order by created_at desc, id desc limit $limit`,
          {
            projectId,
            createdAt,
            id,
            floorPlanId: floorPlanId || null,
            status: status || null,
            search: labelSearchText(search ?? '') || null,
            limit: pageSize + 1,
          },
        );
        const items = stored
          .slice(0, pageSize)
          .map((row) => shownEntry(toRow(row), queue.itemsOf(row.id), user));
        const last = items.at(-1);
        return { items, next: stored.length > pageSize ? `${last.createdAt} ${last.id}` : null };
      }),

    recent: async () => store.state.recent,
  };
}
