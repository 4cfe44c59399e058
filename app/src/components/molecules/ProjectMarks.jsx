import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { formatDate } from '../../utils/format';
import { Pill } from '../atoms/Pill';
import { ProgressBar } from '../atoms/ProgressBar';
import { Text } from '../atoms/Text';

export function ProjectProgress({ project: { entryCount, finishedCount }, style }) {
  const { t } = useTranslation('office');
  const label =
    entryCount > 0
      ? t('project.finishedOfTotal', { entryCount, finishedCount })
      : t('projects.noEntries');
  return (
    <View style={[styles.progress, style]}>
      <Text variant="note" muted>
        {label}
      </Text>
      <ProgressBar value={finishedCount / entryCount} label={label} tone="success" />
    </View>
  );
}

/** Whether an open project is in somebody's hands, and on their tablet. */
export function ArrivalMark({ project: { status, needsTechnician, arrival } }) {
  const { t } = useTranslation('office');
  if (status === 'done') return null;
  if (needsTechnician) {
    return <Pill quiet tone="danger" icon="account-alert" label={t('projects.needsSomeone')} />;
  }
  if (arrival?.waiting > 0) {
    const label = t('arrival.itemsWaiting', { count: arrival.waiting });
    return <Pill quiet tone="warning" icon="cloud-upload" label={label} />;
  }
  return arrival?.readyOffline ? (
    <Pill quiet tone="success" icon="check" label={t('arrival.ready')} />
  ) : (
    <Pill quiet icon="timer-sand" label={t('arrival.notYet')} />
  );
}

export function PlannedDate({ project: { plannedDate, late } }) {
  const { t } = useTranslation('office');
  const date = formatDate(plannedDate);
  if (!late) return date;
  return (
    <Text variant="note" tone="danger" style={styles.late}>
      {t('projects.lateSince', { date })}
    </Text>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.xs }, late: { fontWeight: '700' } });
