import { useEffect } from 'react';
import { useApi } from '../../context/AccountContext';
import { logbookRepository } from '../../repositories/logbookRepository';
import { usePagedQuery } from '../usePagedQuery';

export function useEntryHistory(entryId) {
  const logbook = logbookRepository(useApi());
  const query = usePagedQuery(['entries', 'history', entryId], (after) =>
    logbook.history(entryId, after),
  );
  // A history grows only at its end.
  useEffect(() => query.watch('end', [query.data?.at(-1)?.id]));
  return query;
}
