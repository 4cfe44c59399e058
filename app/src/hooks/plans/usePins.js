import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRepositories } from '../../context/AccountContext';
import { useTablet } from '../../context/TabletContext';
import { patchPins } from '../../utils/pinLists';
import { showError } from '../../utils/toast';
import { useLiveQuery } from '../useLiveQuery';

const keyOf = (projectId) => ['planPins', projectId];

/**
 * Every pin of a project. On a tablet only the pins that change are read again, so that a save
 * shows as quickly on a large project as on a small one.
 */
export function usePins(projectId) {
  const { entries } = useRepositories();
  const tablet = useTablet();
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = keyOf(projectId);
    async function refresh(entryIds) {
      if (!entryIds) return queryClient.invalidateQueries({ queryKey });
      const changed = await tablet.entries.pins(projectId, { entryIds });
      return queryClient.setQueryData(
        queryKey,
        (pins) => pins && patchPins(pins, entryIds, changed),
      );
    }
    return tablet?.subscribe(({ topic, entryIds }) => {
      if (topic === 'entries') refresh(entryIds).catch(showError);
    });
  }, [projectId, queryClient, tablet]);

  return useLiveQuery(keyOf(projectId), () => entries.pins(projectId), {
    // Nothing patches the list once the plan is closed, so it is not kept.
    gcTime: 0,
    ...(tablet && { subscribed: true, structuralSharing: false, refetchOnWindowFocus: false }),
  });
}
