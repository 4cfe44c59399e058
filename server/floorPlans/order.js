import { compareFloorLabels } from '#rules/floors';
import { invalid } from '../http/problems.js';

const plansInOrder = (tx, buildingId) =>
  tx
    .selectFrom('floorPlans')
    .select(['id', 'floorLabel', 'position', 'hidden'])
    .where('buildingId', '=', buildingId)
    .orderBy('position')
    .orderBy('id')
    .execute();

async function savePositions(tx, plans) {
  for (const [position, plan] of plans.entries()) {
    if (plan.position === position) continue;
    await tx.updateTable('floorPlans').set({ position }).where('id', '=', plan.id).execute();
  }
}

/** Puts a new plan above the last one that its label follows, keeping the planner's own order. */
export async function placeByLabel(tx, plan) {
  const others = (await plansInOrder(tx, plan.buildingId)).filter(({ id }) => id !== plan.id);
  const below = others.findLastIndex(
    (other) => compareFloorLabels(other.floorLabel, plan.floorLabel) <= 0,
  );
  await savePositions(tx, others.toSpliced(below + 1, 0, plan));
}

/** `ids` lists the building's plans, bottom floor first. A hidden plan keeps its place. */
export async function reorder(tx, buildingId, ids) {
  const plans = await plansInOrder(tx, buildingId);
  const shown = new Map(plans.filter((plan) => !plan.hidden).map((plan) => [plan.id, plan]));
  const isEachOnce = new Set(ids).size === ids.length && ids.length === shown.size;
  if (!isEachOnce || !ids.every((id) => shown.has(id))) {
    throw invalid({ ids: "List each of this building's plans once. They may have just changed" });
  }
  const wanted = ids.values();
  await savePositions(
    tx,
    plans.map((plan) => (plan.hidden ? plan : shown.get(wanted.next().value))),
  );
}
