import { columnsOf } from '../database/prepared.js';

const READABLE = [
  ...['id', 'buildingId', 'floorLabel', 'position', 'revision', 'uploadedAt'],
  ...['widthPx', 'heightPx', 'pageCount', 'imageSha256', 'imageBytes'],
];
const TILE_READABLE = ['x', 'y', 'width', 'height', 'sha256', 'bytes'];

/** Joins a query of floor plans to the revision that each shows, for `presentPlan`. */
export const withShownRevision = (plans) =>
  plans
    .innerJoin('planRevisions', (join) =>
      join
        .onRef('planRevisions.floorPlanId', '=', 'floorPlans.id')
        .onRef('planRevisions.revision', '=', 'floorPlans.revision'),
    )
    .select(['floorPlans.id', 'floorPlans.buildingId', 'floorLabel', 'position'])
    .selectAll('planRevisions');

/** A plan's row merged with one of its revisions, as the API gives it. */
export function presentPlan(row) {
  const base = `/api/floor-plans/${row.id}/revisions/${row.revision}`;
  const detail = JSON.parse(row.detail ?? null);
  const presentTile = (tile, index) => ({
    url: `${base}/tiles/${index}`,
    ...columnsOf(tile, TILE_READABLE),
  });
  return {
    ...columnsOf(row, READABLE),
    imageUrl: `${base}/image`,
    detail: detail && { ...detail, tiles: detail.tiles.map(presentTile) },
  };
}

/** The plans of buildings that the caller is already known to see, bottom floor first. */
export async function plansOfBuildings(db, buildingIds) {
  const rows = await withShownRevision(db.selectFrom('floorPlans'))
    .where('floorPlans.buildingId', 'in', buildingIds)
    .where('hidden', '=', false)
    .orderBy('position')
    .orderBy('floorPlans.id')
    .execute();
  return rows.map(presentPlan);
}
