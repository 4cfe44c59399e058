import { useRepositories } from '../../context/AccountContext';
import { useLiveQuery } from '../useLiveQuery';

/** One entry, for any role. */
export function useEntry(entryId, options) {
  const { entries } = useRepositories();
  return useLiveQuery(['entries', entryId], () => entries.get(entryId), options);
}
