import { useEffect, useState } from 'react';
import { isAssignable, isHeading, mayGoOn } from '../../utils/projectGroups';
import { showError } from '../../utils/toast';

/** The ticked projects of a paged `query`. `rowsOf(projects)` puts them under their headings. */
export function useProjectSelection(query, rowsOf) {
  const [ids, setIds] = useState(new Set());
  const [loadingGroupId, setLoadingGroupId] = useState(null);
  useEffect(() => query.watch('ticked', ids));

  function select(projects, isSelected) {
    setIds((earlier) => {
      const next = new Set(earlier);
      for (const { id } of projects) next[isSelected ? 'add' : 'delete'](id);
      return next;
    });
  }

  async function loadToItsEnd(group) {
    let list = query;
    let whole = group;
    while (whole && mayGoOn(whole, list)) {
      list = await query.fetchNextPage({ throwOnError: true });
      whole = rowsOf(list.data ?? []).find((row) => isHeading(row) && row.id === group.id);
    }
    return whole?.projects ?? [];
  }

  /** Ticking a group first loads whatever part of it has not been scrolled to. */
  async function selectGroup(group, isSelected) {
    if (!isSelected) return select(group.projects, false);
    setLoadingGroupId(group.id);
    try {
      select((await loadToItsEnd(group)).filter(isAssignable), true);
    } catch (error) {
      showError(error);
    } finally {
      setLoadingGroupId(null);
    }
  }

  return {
    ids,
    // A ticked project that a filter has since hidden is not acted on.
    projects: (query.data ?? []).filter((each) => ids.has(each.id) && isAssignable(each)),
    loadingGroupId,
    select,
    selectGroup,
    clear: () => setIds(new Set()),
  };
}
