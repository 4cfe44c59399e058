import { useTranslation } from 'react-i18next';
import { Pill } from '../atoms/Pill';

function ReadinessMark({ download, isAppHeld, isOnline }) {
  const { t } = useTranslation('work');
  if (download.ready && isAppHeld)
    return <Pill quiet tone="success" icon="download-circle" label={t('ready')} />;
  if (!isOnline)
    return <Pill quiet tone="danger" icon="download-off" label={t('downloadPaused')} />;
  return (
    <Pill
      quiet
      tone="info"
      icon="progress-download"
      label={download.ready ? t('preparing') : t('downloading', download)}
    />
  );
}

function WaitingMark({ waiting, failed }) {
  const { t } = useTranslation('work');
  if (failed > 0)
    return <Pill quiet tone="danger" icon="cloud-alert" label={t('failed', { count: failed })} />;
  if (waiting > 0)
    return (
      <Pill quiet tone="accent" icon="cloud-upload" label={t('pending', { count: waiting })} />
    );
  return <Pill quiet icon="cloud-check" label={t('synced')} />;
}

/** Whether a project's work has gone up, and whether its files have come down. */
export function ProjectSyncMarks({ project, ...device }) {
  return (
    <>
      <WaitingMark waiting={project.waiting} failed={project.failed} />
      <ReadinessMark download={project.download} {...device} />
    </>
  );
}
