import { useTablet } from '../../context/TabletContext';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';

export function useQueue() {
  const { queue, sync } = useTablet();
  return {
    query: useLiveQuery(['queue', 'items'], queue.list),
    retry: useAction(queue.retry).run,
    retryAll: useAction(() => queue.retryAll().then(sync.now)),
    discard: useAction(queue.discard).run,
  };
}
