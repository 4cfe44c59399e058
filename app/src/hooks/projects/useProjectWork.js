import { useEffect } from 'react';
import { useTablet } from '../../context/TabletContext';
import { usePins } from '../plans/usePins';
import { useAction } from '../useAction';

/** What a technician reads and does on a project's page. Opening it clears its "New" mark. */
export function useProjectWork({ id, news }) {
  const { projects } = useTablet();
  useEffect(() => {
    if (news) projects.markSeen(id);
  }, [projects, id, news]);
  return {
    pins: usePins(id).data,
    start: useAction(() => projects.start(id)),
    complete: useAction(() => projects.complete(id)),
  };
}
