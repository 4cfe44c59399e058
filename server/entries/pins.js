import { preparedFind } from '../database/prepared.js';
import { invalid } from '../http/problems.js';
import { touchBuilding } from '../sync/sequence.js';

const findPlan = preparedFind('floorPlans');

export async function planOfProject(tx, project, floorPlanId) {
  const plan = await findPlan(tx, { id: floorPlanId });
  if (plan?.buildingId !== project.buildingId) {
    throw invalid({ floorPlanId: "Choose a floor plan of the project's building" });
  }
  return plan;
}

/** Gives a pin's plan, and brings it back if it was deleted while the tablet was offline. */
export async function showPlan(tx, project, floorPlanId) {
  const plan = await planOfProject(tx, project, floorPlanId);
  if (plan.hidden) {
    await tx.updateTable('floorPlans').set({ hidden: false }).where('id', '=', plan.id).execute();
    await touchBuilding(tx, plan.buildingId);
  }
  return plan;
}

/** What follows from placing a pin: one from another drawing than today's may be in the wrong room. */
export async function placePin(tx, project, { floorPlanId, planRevision }) {
  const { revision } = await showPlan(tx, project, floorPlanId);
  const placedOn = planRevision ?? revision;
  return { planRevision: placedOn, pinNeedsCheck: placedOn !== revision };
}
