import { useApi } from '../../context/AccountContext';
import { logbookRepository } from '../../repositories/logbookRepository';
import { usePagedQuery } from '../useLiveQuery';

export function useEntryHistory(entryId) {
  const logbook = logbookRepository(useApi());
  return usePagedQuery(['entries', 'history', entryId], (after) => logbook.history(entryId, after));
}
