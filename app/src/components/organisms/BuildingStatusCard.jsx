import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, space, statusLooks, tones } from '../../themes/theme';
import { formatDateTime } from '../../utils/format';
import { Icon } from '../atoms/Icon';
import { Pill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { StatusCard } from '../molecules/StatusCard';

function Count({ status, count }) {
  const { t } = useTranslation('portal');
  const { icon, tone } = statusLooks[status];
  const color = count > 0 ? tones[tone].strong : colours.textMuted;
  const name = t(`status.${status}`);
  return (
    <View
      role="img"
      aria-label={t('dashboard.count', { count, status: name })}
      style={styles.count}
    >
      <View style={styles.figure}>
        <Icon name={icon} size={20} color={color} />
        <Text style={[styles.number, { color }]}>{count}</Text>
      </View>
      <Text variant="note" muted>
        {name}
      </Text>
    </View>
  );
}

function LatestActivity({ activity }) {
  const { t } = useTranslation('portal');
  if (!activity) return <Text muted>{t('dashboard.noActivity')}</Text>;
  const { label, status, projectTitle: project, at } = activity;
  return (
    <>
      <View style={styles.caption}>
        <Text variant="note" muted>
          {t('dashboard.latest')}
        </Text>
        <Text variant="note" muted>
          {formatDateTime(at)}
        </Text>
      </View>
      <Text numberOfLines={2}>
        {t('dashboard.activity', { label, project, status: t(`status.${status}`) })}
      </Text>
    </>
  );
}

/** A building at a glance, in the tone of its worst maintenance status. */
export function BuildingStatusCard({ building, onPress }) {
  const { t } = useTranslation('portal');
  const { ok, dueSoon, overdue } = building.maintenance;
  const counts = Object.entries({ ok, due_soon: dueSoon, overdue });
  const [worst] = counts.findLast(([, count]) => count > 0) ?? [];
  const flagged = t('dashboard.flagged', { count: building.flaggedCount });
  return (
    <StatusCard
      testID="building-card"
      tone={statusLooks[worst]?.tone}
      title={building.name}
      lines={[`${building.street}, ${building.city}`]}
      pill={building.flaggedCount > 0 && <Pill tone="accent" icon="flag" label={flagged} />}
      onPress={onPress}
    >
      <View style={styles.counts}>
        {counts.map(([status, count]) => (
          <Count key={status} status={status} count={count} />
        ))}
      </View>
      <LatestActivity activity={building.latestActivity} />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: space.sm, marginVertical: space.md },
  count: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
    backgroundColor: colours.surface,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  number: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
