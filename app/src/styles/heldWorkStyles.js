import { StyleSheet } from 'react-native';
import { space } from '../themes/theme';

export const heldWorkStyles = StyleSheet.create({
  handInProgress: { flexGrow: 1, flexBasis: 200 },
  pictures: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  closeUp: { flex: 1, minWidth: 0 },
  change: { marginVertical: space.xs, gap: 2 },
  decision: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginTop: 'auto',
    paddingTop: space.sm,
  },
  select: { marginRight: 'auto', paddingHorizontal: space.md },
});
