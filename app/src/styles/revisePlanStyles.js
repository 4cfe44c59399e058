import { StyleSheet } from 'react-native';
import { colours, space } from '../themes/theme';

export const styles = StyleSheet.create({
  top: {
    gap: space.sm,
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.surface,
  },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
