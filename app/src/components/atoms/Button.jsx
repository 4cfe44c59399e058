import { StyleSheet } from 'react-native';
import { Button as PaperButton, useTheme } from 'react-native-paper';
import { colours, sizes, tones, type } from '../../themes/theme';
import { Icon } from './Icon';

/** `mode` is contained, outlined or text. While `loading` it takes no second press. */
export function Button({
  label,
  mode = 'contained',
  tone,
  loading,
  disabled,
  height,
  style,
  ...props
}) {
  const iconName = loading ? 'timer-sand' : props.icon;
  const { target } = useTheme();
  const colour = tone ? tones[tone].strong : colours.primary;
  return (
    <PaperButton
      accessibilityLabel={label}
      {...props}
      mode={mode}
      icon={iconName && (({ color }) => <Icon name={iconName} size={22} color={color} />)}
      disabled={disabled || loading}
      buttonColor={mode === 'contained' ? colour : undefined}
      textColor={mode === 'contained' ? colours.onPrimary : colour}
      style={[styles.button, style]}
      contentStyle={{ minHeight: height ?? target }}
      labelStyle={type.strong}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: sizes.radius } });
