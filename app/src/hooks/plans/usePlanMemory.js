import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTablet } from '../../context/TabletContext';
import { showError } from '../../utils/toast';

const NOTHING = { floorPlanId: null, hideFinished: false, places: {} };

function createMemory(stored, store) {
  let now = stored;
  return {
    recall: () => now,
    remember(changes) {
      const next = { ...now, ...changes };
      if (JSON.stringify(next) === JSON.stringify(now)) return;
      now = next;
      store(next)?.catch(showError);
    },
  };
}

/**
 * How a project's plan was left: the floor, the toggle and each floor's view. A tablet keeps it
 * across restarts. It changes with every pan, so it lives outside React's state.
 */
export function usePlanMemory(projectId) {
  const tablet = useTablet();
  const key = `plan:${projectId}`;
  const query = useQuery({
    queryKey: ['planMemory', projectId],
    queryFn: async () => ({ ...NOTHING, ...(await tablet?.preferences.get(key)) }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const stored = query.data;
  const data = useMemo(
    () => stored && createMemory(stored, (next) => tablet?.preferences.put(key, next)),
    [key, stored, tablet],
  );
  return { data, error: query.error, refetch: query.refetch };
}
