import { isUuid } from '@bmf/rules/fields';
import { PROJECT_STATUSES } from '@bmf/rules/vocabulary';
import { useNavigation, useRoute } from '@react-navigation/native';

/** An address can hold anything, so a value that means nothing here is left out. */
const filtersIn = ({ search, status, technicianId, unassigned, order } = {}) => ({
  search: String(search ?? '').trim() || undefined,
  status: PROJECT_STATUSES.find((each) => each === status),
  technicianId: isUuid(technicianId) ? technicianId : undefined,
  unassigned: unassigned === 'true' ? 'true' : undefined,
  order: order === 'technician' ? 'technician' : 'plannedDate',
});

/** The Projects screen's filters, kept in its address. */
export function useProjectFilters() {
  const { setParams } = useNavigation();
  const filters = filtersIn(useRoute().params);
  const narrowing = ['search', 'status', 'technicianId', 'unassigned'];
  return {
    filters,
    isFiltered: narrowing.some((name) => filters[name]),
    onChange: setParams,
    clear: () => setParams(Object.fromEntries(narrowing.map((name) => [name, undefined]))),
  };
}
