import { StyleSheet } from 'react-native';
import { colours, shadow, sizes } from '../themes/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderColor: colours.border,
    backgroundColor: colours.surface,
    ...shadow,
  },
  beside: { borderLeftWidth: 1 },
  under: { borderTopLeftRadius: sizes.radius, borderTopRightRadius: sizes.radius },
  hidden: { display: 'none' },
});
