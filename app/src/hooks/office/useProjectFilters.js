import { isUuid } from '@bmf/rules/fields';
import { PROJECT_STATUSES } from '@bmf/rules/vocabulary';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** An address can hold anything, so a value that means nothing here is left out. */
const filtersIn = ({ search, status, technicianId, unassigned, order } = {}) => ({
  search: String(search ?? '').trim() || undefined,
  status: PROJECT_STATUSES.find((each) => each === status),
  technicianId: isUuid(technicianId) ? technicianId : undefined,
  unassigned: unassigned === 'true' ? 'true' : undefined,
  order: order === 'technician' ? 'technician' : 'plannedDate',
});

/** The Projects screen's filters, kept in its address. `typed` becomes the search after a pause. */
export function useProjectFilters() {
  const { setParams } = useNavigation();
  const filters = filtersIn(useRoute().params);
  const { search = '' } = filters;
  const [typed, setTyped] = useState(search);
  const [lastSearch, setLastSearch] = useState(search);

  // Back and Forward change the address from outside.
  if (search !== lastSearch) {
    setLastSearch(search);
    if (search !== typed.trim()) setTyped(search);
  }

  useEffect(() => {
    if (typed.trim() === search) return undefined;
    const timer = setTimeout(setParams, TYPING_PAUSE_MS, { search: typed.trim() || undefined });
    return () => clearTimeout(timer);
  }, [typed, search, setParams]);

  const narrowing = ['search', 'status', 'technicianId', 'unassigned'];
  return {
    filters,
    typed,
    isFiltered: narrowing.some((name) => filters[name]),
    onType: setTyped,
    onChange: setParams,
    clear: () => setParams(Object.fromEntries(narrowing.map((name) => [name, undefined]))),
  };
}
