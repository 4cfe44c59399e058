import { StyleSheet } from 'react-native';
import { space } from '../themes/theme';

export const logbookStyles = StyleSheet.create({
  leftAction: { marginRight: 'auto' },
  remark: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  progress: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  place: { height: 220, flexGrow: 1 },
  column: { flexGrow: 1 },
});
