import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, statusLooks } from '../../themes/theme';
import { formatDate, formatDateTime } from '../../utils/format';
import { StatusPill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { CardActions } from '../molecules/CardActions';
import { Notice } from '../molecules/Notice';
import { StatusCard } from '../molecules/StatusCard';

export function MaintenanceCard({ item, actions }) {
  const { t } = useTranslation('office');
  const { name, status, lastDoneDate, nextDue } = item;
  const { tone } = statusLooks[status];
  const interval = t('maintenance.every', { count: item.intervalMonths });
  const lastDone = t('maintenance.lastDoneOn', { date: formatDate(lastDoneDate) });
  const flagged = item.flaggedByName
    ? t('maintenance.flaggedBy', { name: item.flaggedByName })
    : t('maintenance.flagged');
  return (
    <StatusCard
      testID="maintenance-card"
      tone={tone}
      title={name}
      pill={<StatusPill status={status} />}
    >
      <Text variant="strong" tone={status === 'ok' ? undefined : tone}>
        {nextDue ? t('maintenance.dueOn', { date: formatDate(nextDue) }) : t('maintenance.noDate')}
      </Text>
      <Text muted>{lastDoneDate ? `${interval} · ${lastDone}` : interval}</Text>
      {Boolean(item.notes) && <Text selectable>{item.notes}</Text>}
      {item.flagged && (
        <Notice
          tone="accent"
          icon="flag"
          title={[flagged, formatDateTime(item.flaggedAt)].filter(Boolean).join(' · ')}
          message={item.flagComment}
          style={styles.flag}
        />
      )}
      <CardActions subject={name} actions={actions} />
    </StatusCard>
  );
}

const styles = StyleSheet.create({ flag: { marginVertical: space.xs } });
