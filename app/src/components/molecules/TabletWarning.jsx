import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/format';
import { Notice } from './Notice';

function describe({ name, lastSyncAt, projectCount, readyCount, waiting }, t) {
  if (!lastSyncAt) return t('tablet.neverSynced', { name });
  const ready = readyCount > 0 ? 'tablet.ready' : 'tablet.notReady';
  const facts = [
    t('tablet.lastSynced', { name, at: formatDateTime(lastSyncAt) }),
    projectCount > 0 && t(ready, { count: projectCount, readyCount }),
    t('tablet.waiting', { count: waiting }),
  ];
  return facts.filter(Boolean).join(' ');
}

/** What technicians' tablets last reported, for whoever is about to take work away from them. */
export function TabletWarning({ tablets }) {
  const { t } = useTranslation('office');
  const mayHoldWork = tablets.some(({ readyCount, waiting }) => readyCount > 0 || waiting > 0);
  const bullet = tablets.length > 1 ? '• ' : '';
  return (
    <Notice
      tone={mayHoldWork ? 'warning' : 'info'}
      title={mayHoldWork && t('tablet.title')}
      message={tablets.map((tablet) => bullet + describe(tablet, t)).join('\n')}
    />
  );
}
