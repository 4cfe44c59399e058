import { useMemo } from 'react';
import { useUser } from '../../context/SessionContext';
import { useProject } from '../projects/useProject';
import { usePins } from './usePins';
import { usePlanMemory } from './usePlanMemory';

/** Everything that the plan needs before it can open in the right place, as one query. */
export function useFloorPlanData(projectId, drafts) {
  const { role } = useUser();
  const queries = [useProject(projectId), usePins(projectId), usePlanMemory(projectId)];
  const [project, allPins, memory] = queries.map((query) => query.data);

  // Only a planner can act on a pin that needs checking.
  const pins = useMemo(
    () => (role === 'client' ? allPins?.map((pin) => ({ ...pin, pinNeedsCheck: false })) : allPins),
    [allPins, role],
  );

  const isLoaded = project && pins && memory && drafts;
  return {
    // A project that has left the tablet is null.
    data: project === null ? null : isLoaded && { project, pins, memory, drafts },
    error: queries.find((query) => query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
