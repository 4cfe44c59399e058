import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/AccountContext';
import { floorPlanRepository } from '../../repositories/floorPlanRepository';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';

export function useFloorPlanRepository() {
  const api = useApi();
  return useMemo(() => floorPlanRepository(api), [api]);
}

/** A building's plans in order, and the planner's changes to them. */
export function useFloorPlans(buildingId) {
  const { t } = useTranslation('plan');
  const plans = useFloorPlanRepository();
  const idOf = (plan) => plan.id;
  return {
    query: useLiveQuery(['floorPlans', buildingId], () => plans.list(buildingId)),
    order: useAction((ordered) => plans.order(buildingId, ordered.map(idOf))),
    relabel: useAction(({ id, floorLabel }) => plans.relabel(id, floorLabel)),
    remove: useAction((id) => plans.remove(id), { success: t('manage.deleted') }),
  };
}
