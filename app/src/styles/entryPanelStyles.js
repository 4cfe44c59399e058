import { StyleSheet } from 'react-native';
import { colours, space } from '../themes/theme';

export const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colours.surface },
  // Photos and details sit side by side where the panel is wide, and stack where it is not.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.xl,
    rowGap: space.xs,
    padding: space.lg,
    paddingTop: space.md,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, minWidth: 0, gap: space.md },
  slots: { flexDirection: 'row', gap: space.sm },
  saveNotice: { marginHorizontal: space.lg, marginVertical: space.sm },
  save: { flexGrow: 1 },
});
