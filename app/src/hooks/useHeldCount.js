import { useApi } from '../context/AccountContext';
import { useLiveQuery } from './useLiveQuery';

export function useHeldCount() {
  const api = useApi();
  return useLiveQuery(['heldCount'], () => api.get('/held-work/count')).data?.count ?? 0;
}
