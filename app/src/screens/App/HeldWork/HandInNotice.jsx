import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { Progress } from '../../../components/molecules/Progress';
import { heldWorkStyles as styles } from '../../../styles/heldWorkStyles';

/** Offers a planner each colleague's unsent work on this device, as useHandIn gives it. */
export function HandInNotice({ owners, sending, handIn }) {
  const { t } = useTranslation('portal');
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
