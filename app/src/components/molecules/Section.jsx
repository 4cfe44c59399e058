import { StyleSheet, View } from 'react-native';
import { colours, shadow, sizes, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';

/** A white block under a navy band. */
export function Section({ title, icon, children, style }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.band}>
        <Icon name={icon} size={20} color={colours.onPrimary} />
        <Text variant="note" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** A label and its value, which is text or an element. Nothing is drawn for an empty value. */
export function Row({ label, value }) {
  if (value === null || value === undefined || value === '') return null;
  return (
    <View style={styles.row}>
      <Text muted style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'object' ? value : <Text selectable>{value}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    backgroundColor: colours.surface,
    borderRadius: sizes.radius,
    overflow: 'hidden',
    ...shadow,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: colours.primary,
  },
  title: {
    flex: 1,
    color: colours.onPrimary,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  content: { padding: space.lg, gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
  label: { width: '34%', maxWidth: 170 },
  value: { flex: 1 },
});
