import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { colours, space } from '../../themes/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline', mixed: 'minus-box' },
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
};

/** A checkbox or a radio button. It is named by `label`, or by the `children` beside it. */
export function Tick({ role = 'checkbox', label, checked, children, style, ...props }) {
  const { target } = useTheme();
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={checked}
      style={[styles.tick, { minWidth: target, minHeight: target }, style]}
    >
      <Icon name={ICONS[role][checked]} color={checked ? colours.primary : colours.outline} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
});
