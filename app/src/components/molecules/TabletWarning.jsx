import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/format';
import { Notice } from './Notice';

/** What a technician's tablet last reported, for whoever is about to take work away from it. */
export function TabletWarning({ tablet }) {
  const { t } = useTranslation('office');
  const { name, lastSyncAt, projectCount, readyCount, waiting } = tablet;
  if (!lastSyncAt) {
    return (
      <Notice
        icon="tablet"
        title={t('tablet.neverSynced', { name })}
        message={t('tablet.neverSyncedHint')}
      />
    );
  }
  const ready = readyCount > 0 ? 'tablet.ready' : 'tablet.notReady';
  const facts = [
    projectCount > 0 && t(ready, { count: projectCount, readyCount }),
    t('tablet.waiting', { count: waiting }),
    t('tablet.since'),
  ];
  return (
    <Notice
      tone="warning"
      title={t('tablet.lastSynced', { name, at: formatDateTime(lastSyncAt) })}
      message={facts.filter(Boolean).join(' ')}
    />
  );
}
