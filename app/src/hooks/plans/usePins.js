import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRepositories } from '../../context/AccountContext';
import { useTablet } from '../../context/TabletContext';
import { patchPins } from '../../utils/pinLists';
import { showError } from '../../utils/toast';
import { useLiveQuery } from '../useLiveQuery';

const TOPIC = 'planPins';

/**
 * Keeps the pins of every open project up to date on a tablet. Only those that change are read
 * again, so that a save shows as quickly on a large project as on a small one.
 */
export function usePinUpdates() {
  const tablet = useTablet();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function refresh(queryKey, entryIds) {
      if (!entryIds) return queryClient.invalidateQueries({ queryKey });
      const [, projectId] = queryKey;
      const changed = await tablet.entries.pins(projectId, { entryIds });
      return queryClient.setQueryData(
        queryKey,
        (pins) => pins && patchPins(pins, entryIds, changed),
      );
    }
    return tablet.subscribe(({ topic, entryIds }) => {
      if (topic !== 'entries') return;
      for (const [queryKey] of queryClient.getQueriesData({ queryKey: [TOPIC] })) {
        refresh(queryKey, entryIds).catch(showError);
      }
    });
  }, [queryClient, tablet]);
}

/** Every pin of a project. On a tablet its page and its plan share them, so a floor opens at once. */
export function usePins(projectId) {
  const { entries } = useRepositories();
  const isFocused = useIsFocused();
  return useLiveQuery([TOPIC, projectId], () => entries.pins(projectId), {
    // A project that is kept costs a read at every change.
    gcTime: 0,
    ...(useTablet() && {
      subscribed: true,
      staleTime: Infinity,
      structuralSharing: false,
      // A covered screen holds on to the pins, but is not redrawn for them.
      notifyOnChangeProps: isFocused ? ['data', 'error'] : [],
    }),
  });
}
