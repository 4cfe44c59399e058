import { StyleSheet } from 'react-native';
import { colours, space } from '../themes/theme';

export const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colours.surface },
  content: { gap: space.md, padding: space.lg, paddingTop: space.md },
  slots: { flexDirection: 'row', gap: space.sm },
  details: { gap: space.md },
  // In a wide panel the photos stand larger, one over the other, beside the details.
  wideContent: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  wideSlots: { width: '38%', height: 480, gap: space.sm },
  wideDetails: { flex: 1 },
  saveNotice: { marginHorizontal: space.lg, marginVertical: space.sm },
  save: { flexGrow: 1 },
});
