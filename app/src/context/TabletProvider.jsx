import { useTranslation } from 'react-i18next';
import { Button } from '../components/atoms/Button';
import { Loading } from '../components/atoms/Loading';
import { EmptyState } from '../components/molecules/EmptyState';
import { Strip } from '../components/molecules/Strip';
import { useRecoverPhotos } from '../hooks/entries/useRecoverPhotos';
import { usePinUpdates } from '../hooks/plans/usePins';
import { useAppHeldOffline } from '../hooks/sync/useAppHeldOffline';
import { useOpenTablet } from '../hooks/sync/useOpenTablet';
import { useSyncStatus } from '../hooks/sync/useSyncStatus';
import { useSyncTriggers } from '../hooks/sync/useSyncTriggers';
import { formatBytes } from '../utils/format';
import { RepositoriesContext } from './AccountContext';
import { useSession } from './SessionContext';
import { TabletContext } from './TabletContext';

function BackgroundWork() {
  useSyncTriggers();
  usePinUpdates();
  useRecoverPhotos();
  useAppHeldOffline();
  return null;
}

function LowSpaceStrip() {
  const { t } = useTranslation('work');
  const free = useSyncStatus(({ storage }) => storage.low && formatBytes(storage.freeBytes));
  return free ? <Strip icon="harddisk" message={t('storage.low', { free })} /> : null;
}

export default function TabletProvider({ children }) {
  const { t } = useTranslation();
  const { user, signOut } = useSession();
  const { tablet, error, retry } = useOpenTablet();
  if (error) {
    const isInUse = error.name === 'TabletInUseError';
    return (
      <EmptyState
        icon={isInUse ? 'tab' : 'database-alert'}
        title={t(isInUse ? 'tablet.inUse' : 'tablet.cannotOpen')}
        message={isInUse ? t('tablet.inUseHint') : error.message}
      >
        <Button label={t('retry')} icon="refresh" onPress={retry} />
        {!isInUse && (
          <Button label={t('account.signOut')} mode="text" onPress={() => signOut(user.id)} />
        )}
      </EmptyState>
    );
  }
  if (!tablet) return <Loading />;
  return (
    <TabletContext value={tablet}>
      <RepositoriesContext value={tablet}>
        <BackgroundWork />
        <LowSpaceStrip />
        {children}
      </RepositoriesContext>
    </TabletContext>
  );
}
