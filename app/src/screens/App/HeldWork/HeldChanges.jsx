import { touchedFields } from '@bmf/rules/merge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components/atoms/Pill';
import { Text } from '../../../components/atoms/Text';
import { FieldChanges } from '../../../components/molecules/FieldChanges';
import { heldWorkStyles as styles } from '../../../styles/heldWorkStyles';
import { entrySummary, joinFacts } from '../../../utils/entrySummary';

const ACTIONS = [
  ['marks', 'draw', 'info'],
  ['removeAfter', 'camera-off', 'danger'],
  ['delete', 'delete', 'danger'],
];

/** What accepting would do to the logbook, beside what the logbook says now. */
export function HeldChanges({ held, logged }) {
  const { t } = useTranslation('portal');
  const { items, isNew } = held;
  const fields = Object.assign({}, ...items.map((item) => item.fields));
  const { type, element, fireRatingMin, ...otherDetails } = fields;
  const replaced = ['before', 'after'].filter(
    (slot) => held[`${slot}Photo`] && logged?.[`${slot}Photo`],
  );
  return (
    <View style={styles.change}>
      {isNew && <Text>{joinFacts(t('heldWork.newEntry'), entrySummary(fields))}</Text>}
      {isNew ? (
        <FieldChanges isFirst to={otherDetails} />
      ) : (
        <FieldChanges from={logged} to={logged ? touchedFields(logged, fields) : fields} />
      )}
      {ACTIONS.filter(([kind]) => items.some((item) => item.kind === kind)).map(
        ([kind, icon, tone]) => (
          <Pill key={kind} quiet icon={icon} tone={tone} label={t(`heldWork.asks.${kind}`)} />
        ),
      )}
      {replaced.map((slot) => (
        <Text key={slot} variant="note" tone="warning">
          {t('heldWork.slotTaken', { slot: t(`slot.${slot}`) })}
        </Text>
      ))}
    </View>
  );
}
