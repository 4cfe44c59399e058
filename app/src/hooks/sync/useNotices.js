import { useTablet } from '../../context/TabletContext';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';

/** What the office's answers mean for the technician, until each is dismissed. */
export function useNotices() {
  const { notices } = useTablet();
  return {
    notices: useLiveQuery(['queue', 'notices'], notices.list).data ?? [],
    dismiss: useAction(notices.dismiss).run,
  };
}
