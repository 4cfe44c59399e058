import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { colours, sizes, space } from '../../themes/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One option of a filter or a choice. `role` is radio or checkbox. */
export function Chip({ label, count, icon, selected, role = 'radio', style, ...props }) {
  const { target } = useTheme();
  const color = selected ? colours.onPrimary : colours.primary;
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={Boolean(selected)}
      style={[
        styles.chip,
        { minHeight: target, minWidth: target },
        selected && styles.selected,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
      {count !== undefined && <Text style={{ color }}>{count}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selected: { backgroundColor: colours.primary, borderColor: colours.primary },
  label: { flexShrink: 1, textAlign: 'center' },
});
