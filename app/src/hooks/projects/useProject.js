import { useRepositories } from '../../context/AccountContext';
import { useLiveQuery } from '../useLiveQuery';

/** With its building and floor plans, for any role. */
export function useProject(projectId, options) {
  const { projects } = useRepositories();
  return useLiveQuery(['projects', projectId], () => projects.get(projectId), options);
}
