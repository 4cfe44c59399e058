import { randomUUID } from 'node:crypto';
import { write } from '../database/write.js';
import { recordFile } from '../files/originals.js';
import { storing } from '../files/storing.js';
import { contentOf } from '../files/withUpload.js';
import { Problem } from '../http/problems.js';
import { renderPlan } from './renderPlan.js';

export const IMAGE_TYPE = 'image/webp';

export const tilesOf = (revision) => JSON.parse(revision.detail)?.tiles ?? [];

const keysOf = (revision) => [
  revision.originalKey,
  revision.imageKey,
  ...tilesOf(revision).map((tile) => tile.key),
];

async function storeDrawing(put, upload, { base, detail, pageCount }) {
  const prefix = `plans/${randomUUID()}`;
  const original = await put(`${prefix}.${upload.kind}`, contentOf(upload.path));
  const image = await put(`${prefix}-base.webp`, base.content);
  const tiles = [];
  for (const [index, { content, ...area }] of (detail?.tiles ?? []).entries()) {
    tiles.push({ ...area, ...(await put(`${prefix}-tile-${index}.webp`, content)) });
  }
  const columns = {
    widthPx: base.widthPx,
    heightPx: base.heightPx,
    pageCount,
    originalKey: original.key,
    imageKey: image.key,
    imageType: IMAGE_TYPE,
    imageSha256: image.sha256,
    imageBytes: image.bytes,
    detail: detail && JSON.stringify({ ...detail, tiles }),
  };
  return { columns, storedFiles: [original, image, ...tiles] };
}

/**
 * Draws an upload and stores it as a revision. `place(tx)` runs in the same write, and says whose
 * it is: `{ plan, revision, appliedAt }`. Gives the revision's row.
 */
export async function addRevision(request, upload, place) {
  const app = request.server;
  const drawing = await renderPlan(upload);
  const record = ({ columns, storedFiles }) =>
    write(app.db, async (tx) => {
      const { plan, ...placed } = await place(tx);
      for (const file of storedFiles)
        await recordFile(tx, { ...file, buildingId: plan.buildingId });
      const uploaded = { uploadedBy: request.caller.id, uploadedAt: app.now() };
      const row = { floorPlanId: plan.id, ...columns, ...placed, ...uploaded };
      await tx.insertInto('planRevisions').values(row).execute();
      return row;
    });
  return storing(app.files, (put) => storeDrawing(put, upload, drawing), record);
}

/** A plan's revisions, as far as the caller may see them: a pending one is the planners' alone. */
export function revisionsOf(db, caller, floorPlanId) {
  const all = db.selectFrom('planRevisions').selectAll().where('floorPlanId', '=', floorPlanId);
  return caller.role === 'planner' ? all : all.where('appliedAt', 'is not', null);
}

/** The plan and the revision that the request's address names. */
export async function findRevision(request, tx = request.server.db) {
  const plan = await request.find('floorPlans', request.params.id, tx);
  const number = /^[1-9]\d{0,6}$/.test(request.params.revision) && Number(request.params.revision);
  const query = revisionsOf(tx, request.caller, plan.id).where('revision', '=', number);
  const revision = number && (await query.executeTakeFirst());
  if (!revision) throw new Problem('not_found');
  return { plan, revision };
}

/** Forgets the previews that were never applied, and gives the keys of their files. */
export async function dropPendingRevisions(tx, floorPlanId) {
  const dropped = await tx
    .deleteFrom('planRevisions')
    .where('floorPlanId', '=', floorPlanId)
    .where('appliedAt', 'is', null)
    .returningAll()
    .execute();
  const keys = dropped.flatMap(keysOf);
  if (keys.length > 0) await tx.deleteFrom('files').where('key', 'in', keys).execute();
  return keys;
}
