import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HeaderBadge } from '../components/organisms/Header';
import { useSyncStatus } from '../hooks/sync/useSyncStatus';
import { useHeldCount } from '../hooks/useHeldCount';
import { colours, tones } from '../themes/theme';
import { toSection } from './linking';

const COUNT_LOOK = { fill: colours.accent, color: colours.primaryDark };
const FAILED_LOOK = { fill: tones.danger.strong, icon: 'cloud-alert' };

export function SyncBadge() {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const count = useSyncStatus((status) => status.waiting);
  const hasFailed = useSyncStatus((status) => status.failed > 0);
  const text = count > 0 ? t('pending', { count }) : t('synced');
  const look = count > 0 ? { icon: 'cloud-upload', ...COUNT_LOOK } : { icon: 'cloud-check' };
  return (
    <HeaderBadge
      testID="sync-badge"
      text={text}
      label={t(hasFailed ? 'badgeWithFailures' : 'badge', { text })}
      {...(hasFailed ? FAILED_LOOK : look)}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

export function HeldBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useHeldCount();
  if (count === 0) return null;
  return (
    <HeaderBadge
      testID="held-badge"
      icon="inbox-arrow-down"
      text={count}
      label={t('held', { count })}
      {...COUNT_LOOK}
      onPress={() => navigation.navigate(...toSection('HeldWork'))}
    />
  );
}
