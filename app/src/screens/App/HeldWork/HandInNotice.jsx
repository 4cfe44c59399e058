import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { Progress } from '../../../components/molecules/Progress';
import { useHandIn } from '../../../hooks/heldWork/useHandIn';
import { heldWorkStyles as styles } from '../../../styles/heldWorkStyles';

/** Offers a planner each colleague's unsent work on this device. It is nothing where none waits. */
export function HandInNotice() {
  const { t } = useTranslation('portal');
  const { owners, sending, handIn } = useHandIn();
  return owners.map(({ userId, name, waiting }) => (
    <Notice
      key={userId}
      tone="warning"
      icon="tablet"
      title={t('handIn.title', { name, count: waiting })}
      message={t('handIn.message')}
    >
      {sending?.userId === userId ? (
        <Progress
          label={t('handIn.progress')}
          value={sending.progress}
          style={styles.handInProgress}
        />
      ) : (
        <Button
          label={t('handIn.action')}
          icon="inbox-arrow-down"
          disabled={Boolean(sending)}
          onPress={() => handIn(userId)}
        />
      )}
    </Notice>
  ));
}
