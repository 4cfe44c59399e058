import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, space, statusLooks, tones } from '../../themes/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Filled for a row's status; `quiet` (icon and text alone) for lesser marks. */
export function Pill({ label, icon, tone = 'neutral', quiet }) {
  const color = quiet ? tones[tone].strong : colours.onPrimary;
  return (
    <View style={[styles.pill, !quiet && [styles.filled, { backgroundColor: tones[tone].strong }]]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="note" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} {...statusLooks[status]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: 3,
  },
  filled: { borderRadius: 14, paddingHorizontal: 10 },
  label: { fontWeight: '700', flexShrink: 1 },
});
