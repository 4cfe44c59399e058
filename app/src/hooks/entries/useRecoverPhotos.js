import { useEffect } from 'react';
import { useDrafts } from './useDrafts';

/** At start, attaches a photo that was taken just as the app was closed. */
export function useRecoverPhotos() {
  const drafts = useDrafts();
  useEffect(() => {
    drafts.recover();
  }, [drafts]);
}
