import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { formatDateTime } from '../../utils/format';
import { Icon } from '../atoms/Icon';
import { Pill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { Row, Section } from '../molecules/Section';

/** What the technician's tablet last reported about a project. */
export function ArrivalSection({ project: { technicianName, arrival, status } }) {
  const { t } = useTranslation('office');
  const ready = arrival?.readyOffline ? (
    <Pill tone="success" icon="check" label={t('arrival.ready')} />
  ) : (
    <Pill tone="warning" icon="timer-sand" label={t('arrival.notYet')} />
  );
  return (
    <Section title={t('arrival.title')} icon="tablet">
      <Row label={t('arrival.tabletOf')} value={technicianName} />
      {status !== 'done' && <Row label={t('arrival.project')} value={ready} />}
      <Row
        label={t('arrival.lastSync')}
        value={formatDateTime(arrival?.lastSyncAt) ?? t('never')}
      />
      {Boolean(arrival?.lastSyncAt) && (
        <Row
          label={t('arrival.waitingThen')}
          value={t('arrival.items', { count: arrival.waiting })}
        />
      )}
    </Section>
  );
}

/** Who was given a project, by whom and when, the latest first. */
export function AssignmentHistory({ assignments }) {
  const { t } = useTranslation('office');
  return (
    <Section title={t('history.title')} icon="history">
      {assignments.length === 0 && <Text muted>{t('history.none')}</Text>}
      {[...assignments].reverse().map(({ technicianName, assignedByName, assignedAt }, index) => (
        <View key={index} testID="assignment" style={styles.step}>
          <Icon name={technicianName ? 'account-arrow-right' : 'account-remove'} />
          <View style={styles.text}>
            <Text variant={index === 0 ? 'strong' : 'body'}>
              {technicianName ? t('history.to', { name: technicianName }) : t('history.cleared')}
            </Text>
            <Text variant="note" muted>
              {t('history.by', { name: assignedByName, at: formatDateTime(assignedAt) })}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
