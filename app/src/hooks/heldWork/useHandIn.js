import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { handIn } from '../../repositories/tabletRepository';
import { useWaitingWork } from '../account/useWaitingWork';
import { useAction } from '../useAction';

/** Whose work waits on this device, and `sending` (`{ userId, progress }`) while it goes up. */
export function useHandIn() {
  const { t } = useTranslation('portal');
  const api = useApi();
  const { origin } = useSession();
  const { owners, reload } = useWaitingWork();
  const [sending, setSending] = useState(null);

  // It may have been handed in from another screen.
  useFocusEffect(useCallback(() => void reload(), [reload]));

  async function send(userId) {
    const onProgress = ({ sent, total }) => setSending({ userId, progress: sent / total });
    setSending({ userId, progress: 0 });
    try {
      const { left } = await handIn({ origin, userId, api, onProgress });
      if (left > 0) throw new Error(t('handIn.left', { count: left }));
    } finally {
      await reload();
      setSending(null);
    }
  }
  return { owners, sending, handIn: useAction(send, { success: t('handIn.done') }).run };
}
