import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/atoms/IconButton';
import { Notice } from '../../../components/molecules/Notice';
import { useNotices } from '../../../hooks/sync/useNotices';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';

// The rest follow as these are dismissed, so the list below keeps its room.
const SHOWN_AT_ONCE = 2;

export function TabletNotices() {
  const { t } = useTranslation('work');
  const { notices, dismiss } = useNotices();
  const isAtRisk = useSyncStatus(
    ({ storage, waiting }) => storage.persisted === false && waiting > 0,
  );
  return (
    <>
      {isAtRisk && <Notice tone="warning" message={t('storage.notPersisted')} />}
      {notices.slice(0, SHOWN_AT_ONCE).map(({ id, kind, ...facts }) => (
        <Notice
          key={id}
          title={t(`notice.${kind}`, { replace: facts })}
          message={t(`notice.${kind}Hint`, { replace: facts })}
        >
          <IconButton icon="close" label={t('dismiss')} onPress={() => dismiss(id)} />
        </Notice>
      ))}
    </>
  );
}
