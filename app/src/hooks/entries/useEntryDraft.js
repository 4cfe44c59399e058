import { canDeleteEntry } from '@bmf/rules/entryStatus';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTablet } from '../../context/TabletContext';
import { detailsOf, hasUnsavedWork, photosOf, pinOf } from '../../repositories/draftRepository';
import { useDrafts } from './useDrafts';

/** Holds an entry's draft while its form is open. Gives `{ draft }`, `{ error }` or neither yet. */
export function useEntryDraft(projectId, entryId) {
  const drafts = useDrafts();
  const tablet = useTablet();
  const [opened, setOpened] = useState({});

  useEffect(() => {
    const opening = drafts.open(projectId, entryId);
    opening.then(setOpened, (error) => setOpened({ error }));
    return () => {
      Promise.allSettled([opening.then(({ release }) => release())]);
    };
  }, [drafts, projectId, entryId]);

  const { draft } = opened;
  useEffect(() => {
    if (!draft) return undefined;
    draft.refresh();
    return tablet.subscribe(({ topic, entryIds }) => {
      if (topic === 'entries' && (!entryIds || entryIds.includes(entryId))) draft.refresh();
    });
  }, [draft, tablet, entryId]);

  return opened;
}

/** What the form shows of a draft: the saved entry with the person's changes laid over it. */
export function useDraftView(draft) {
  const state = useSyncExternalStore(draft.subscribe, draft.getState);
  const { entry, start, photos, captures, problem } = state;
  const pin = pinOf(state);
  return {
    entry,
    captures,
    problem,
    pin,
    details: detailsOf(state),
    photos: photosOf(state),
    hasUnsavedWork: hasUnsavedWork(state),
    hasUnsavedPhoto: Object.keys(photos).length > 0,
    isMoved: Boolean(entry) && ['floorPlanId', 'x', 'y'].some((name) => pin[name] !== entry[name]),
    isGone: !entry && Boolean(start.floorPlanId),
    canDelete: !entry || canDeleteEntry({ ...entry, role: 'technician' }),
  };
}

/** What closing the form would lose, asked once photos in progress have been attached. */
export async function unsavedWorkIn(draft) {
  await draft.settled();
  const state = draft.getState();
  const pictures = [...Object.values(state.photos), ...Object.values(state.captures)];
  return { isAny: hasUnsavedWork(state), hasPhoto: pictures.length > 0 };
}

/** `{ materials, products }`, read once a form, so that the offers stay put under the finger. */
export function useRecentValues(entryId) {
  const tablet = useTablet();
  return useQuery({
    queryKey: ['recent', entryId],
    queryFn: () => tablet.entries.recent(),
    gcTime: 0,
    staleTime: Infinity,
  }).data;
}
