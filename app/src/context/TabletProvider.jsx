import { useTranslation } from 'react-i18next';
import { Button } from '../components/atoms/Button';
import { Loading } from '../components/atoms/Loading';
import { EmptyState } from '../components/molecules/EmptyState';
import { useOpenTablet } from '../hooks/sync/useOpenTablet';
import { useSyncTriggers } from '../hooks/sync/useSyncTriggers';
import { RepositoriesContext } from './AccountContext';
import { useSession } from './SessionContext';
import { TabletContext } from './TabletContext';

function BackgroundWork() {
  useSyncTriggers();
  return null;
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
        {children}
      </RepositoriesContext>
    </TabletContext>
  );
}
