import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDrafts } from './useDrafts';

/** A project's drafts as `[{ entryId, pin }]`, newest last, or undefined until they are read. */
export function useUnsavedDrafts(projectId) {
  const drafts = useDrafts();
  const queryClient = useQueryClient();
  useEffect(
    () => drafts.subscribe(() => queryClient.invalidateQueries({ queryKey: ['drafts'] })),
    [drafts, queryClient],
  );
  // Never cached between visits: nothing listens for changes in between.
  return useQuery({
    queryKey: ['drafts', projectId],
    queryFn: () => drafts.list(projectId),
    gcTime: 0,
  }).data;
}
