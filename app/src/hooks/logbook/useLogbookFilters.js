import { ENTRY_STATUSES } from '@bmf/rules/vocabulary';
import { useNavigation, useRoute } from '@react-navigation/native';

/** The filters live in the screen's address, so that Back, reload and a shared link keep them. */
export function useLogbookFilters() {
  const navigation = useNavigation();
  const { project, floorPlanId, status, search } = useRoute().params ?? {};
  const filters = { floorPlanId, search, status: ENTRY_STATUSES.find((known) => known === status) };
  const setFilter = (name, value) => navigation.setParams({ [name]: value || undefined });
  return {
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    /** In a building's logbook, the one project that it is narrowed to. */
    chosenProjectId: project,
    setFilter,
    clear: () =>
      navigation.setParams({
        project: undefined,
        floorPlanId: undefined,
        status: undefined,
        search: undefined,
      }),
  };
}
