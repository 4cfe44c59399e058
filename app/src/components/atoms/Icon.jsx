import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colours } from '../../themes/theme';

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 24, color = colours.textMuted, style }) {
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color}
      style={style}
      selectable={false}
      aria-hidden
    />
  );
}
