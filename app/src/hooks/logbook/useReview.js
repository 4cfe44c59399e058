import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/AccountContext';
import { logbookRepository } from '../../repositories/logbookRepository';
import { useAction } from '../useAction';

/** What a planner can do to an entry. */
export function useReview(entryId) {
  const { t } = useTranslation('portal');
  const logbook = logbookRepository(useApi());
  return {
    correct: useAction(({ entry, details }) => logbook.correct(entry, details), {
      success: t('saved'),
    }),
    sendBack: useAction(({ comment }) => logbook.sendBack(entryId, comment), {
      success: t('review.sentBack'),
    }),
    remove: useAction(({ reason }) => logbook.remove(entryId, reason), {
      success: t('review.deleted'),
    }),
    confirmPin: useAction(() => logbook.confirmPin(entryId), { success: t('review.pinConfirmed') }),
  };
}
