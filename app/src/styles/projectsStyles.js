import { StyleSheet } from 'react-native';
import { colours, sizes, space } from '../themes/theme';

export const projectFilterStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  grow: { flex: 1, minWidth: 0 },
  picker: { width: 210 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  fold: { borderWidth: 1, borderColor: colours.border, backgroundColor: colours.surface },
  add: { backgroundColor: colours.primary },
});

export const projectGroupStyles = StyleSheet.create({
  // The tick keeps its full target, but borrows the gaps around the cards for it.
  group: { flexDirection: 'row', alignItems: 'center', marginVertical: -6, paddingLeft: space.sm },
  tick: { width: sizes.target, height: sizes.target, justifyContent: 'center' },
  title: { flexShrink: 1, marginHorizontal: space.lg },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
});

export const projectCardStyles = StyleSheet.create({
  noTick: { width: sizes.target },
  place: { flex: 1 },
  progressColumn: { width: 140, marginLeft: space.sm, marginRight: space.lg },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  progressLine: { width: 140 },
  technician: {
    width: 230,
    minHeight: sizes.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: sizes.radius,
  },
  assignable: { borderColor: colours.border, backgroundColor: colours.surface },
  technicianText: { flex: 1 },
});

export const assignStyles = StyleSheet.create({
  selection: { flex: 1 },
  options: { marginHorizontal: -space.md },
  option: { borderRadius: sizes.radius, paddingVertical: space.xs },
  chosen: { backgroundColor: colours.selected },
  name: { flex: 1 },
});
