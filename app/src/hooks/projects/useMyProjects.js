import { useTablet } from '../../context/TabletContext';
import { useLiveQuery } from '../useLiveQuery';

export function useMyProjects() {
  const { projects, sync } = useTablet();
  return { query: useLiveQuery(['projects'], projects.list), refresh: sync.now };
}
