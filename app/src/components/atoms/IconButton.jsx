import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { colours, sizes } from '../../themes/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = colours.primary, disabled, style, ...props }) {
  const { target } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, { width: target, height: target }, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.radius },
  disabled: { opacity: 0.35 },
});
