import { LIMITS } from '@bmf/rules/limits';
import { everyPage } from './everyPage';

export function heldWorkRepository(api) {
  /** In the order given, since a photo can be accepted only after its entry. Gives the skipped. */
  async function settle(action, ids, more) {
    const skipped = [];
    for (let start = 0; start < ids.length; start += LIMITS.changesPerBatch) {
      const batch = ids.slice(start, start + LIMITS.changesPerBatch);
      const reply = await api.post(`/held-work/${action}`, { ids: batch, ...more });
      skipped.push(...(reply.skipped ?? []));
    }
    return skipped;
  }
  return {
    // Whole, because one entry's items may be pages apart.
    list: () => everyPage(api, '/held-work'),
    accept: (ids) => settle('accept', ids),
    discard: (ids, reason) => settle('discard', ids, { reason }),
  };
}
