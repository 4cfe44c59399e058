import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/AccountContext';
import { heldWorkRepository } from '../../repositories/heldWorkRepository';
import { groupByEntry } from '../../utils/heldEntries';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';

const itemIdsOf = (entries) => entries.flatMap(({ items }) => items.map(({ id }) => id));

/** The inbox, a record an entry. A decision covers the items that those records held. */
export function useHeldWork() {
  const { t } = useTranslation('portal');
  const heldWork = heldWorkRepository(useApi());

  async function accept(entries) {
    const [skipped] = await heldWork.accept(itemIdsOf(entries));
    if (skipped) throw new Error(t('heldWork.deleteSkipped', { reason: skipped.message }));
  }

  return {
    query: useLiveQuery(['heldWork'], heldWork.list, { select: groupByEntry }),
    accept: useAction(accept, { success: t('heldWork.accepted') }),
    discard: useAction(({ entries, reason }) => heldWork.discard(itemIdsOf(entries), reason), {
      success: t('heldWork.discarded'),
    }),
  };
}
