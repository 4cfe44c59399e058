import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../context/AccountContext';
import { createOfficeRepositories } from '../../repositories/officeRepositories';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';

// `kind` is organisations, buildings, maintenanceItems, projects or users.

const OPTIONS_RETRY_MS = 5000;

function useRepository(kind) {
  const api = useApi();
  return useMemo(() => createOfficeRepositories(api)[kind], [api, kind]);
}

/** A list for CardList, a page at a time. */
export function useRecords(kind, filters, options) {
  const { list } = useRepository(kind);
  return usePagedQuery([kind, 'list', filters], (after) => list({ ...filters, after }), options);
}

/** Every match, for a picker. That can be thousands, so it is polled only until it has loaded. */
export function useAllRecords(kind, filters) {
  const { all } = useRepository(kind);
  return useLiveQuery([kind, 'all', filters], () => all(filters), {
    refetchInterval: ({ state }) => Boolean(state.error) && OPTIONS_RETRY_MS,
  });
}

export function useRecord(kind, id, options) {
  const { get } = useRepository(kind);
  return useLiveQuery([kind, id], () => get(id), options);
}

/** Read afresh and only once, so that nothing moves under the person typing. Without an id, `{}`. */
export function useRecordToEdit(kind, id) {
  const { get } = useRepository(kind);
  return useQuery({
    queryKey: [kind, 'toEdit', id],
    queryFn: () => get(id),
    initialData: id ? undefined : {},
    staleTime: 'static',
    gcTime: 0,
  });
}

/** One of the repository's writes, as `useAction` gives it. */
export function useRecordAction(kind, name, options) {
  return useAction(useRepository(kind)[name], options);
}
