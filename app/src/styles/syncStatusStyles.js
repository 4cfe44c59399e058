import { StyleSheet } from 'react-native';
import { colours, space } from '../themes/theme';

export const syncStatusStyles = StyleSheet.create({
  scrim: { flex: 1, flexDirection: 'row', backgroundColor: colours.scrim },
  outside: { flex: 1 },
  sheet: { width: '100%', maxWidth: 600, backgroundColor: colours.background },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  summaryText: { flexGrow: 1 },
  thumbnail: {
    width: 68,
    height: 68,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.selected,
  },
  progress: { marginTop: space.sm },
  itemActions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});
