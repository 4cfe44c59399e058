import { useEffect } from 'react';
import { useTablet } from '../../context/TabletContext';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';

/** What a technician reads and does on a project's page. Opening it clears its "New" mark. */
export function useProjectWork({ id, news }) {
  const { projects, entries } = useTablet();
  useEffect(() => {
    if (news) projects.markSeen(id);
  }, [projects, id, news]);
  return {
    pins: useLiveQuery(['entries', 'pins', id], () => entries.pins(id)).data,
    start: useAction(() => projects.start(id)),
    complete: useAction(() => projects.complete(id)),
  };
}
