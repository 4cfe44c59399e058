import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** `await mayDiscard(message?)` asks before unsaved work is dropped. Draw `question` as for useConfirm. */
export function useDiscardQuestion() {
  const { t } = useTranslation();
  const { confirm, confirmation } = useConfirm();
  const mayDiscard = (message = t('leave.message')) =>
    confirm({
      title: t('leave.title'),
      message,
      cancelLabel: t('leave.stay'),
      label: t('discard'),
      icon: 'delete',
      tone: 'danger',
    });
  return { mayDiscard, question: confirmation };
}
