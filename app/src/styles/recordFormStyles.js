import { StyleSheet } from 'react-native';
import { colours, sizes, space } from '../themes/theme';

export const recordFormStyles = StyleSheet.create({
  delete: { marginRight: 'auto' },
  pair: { flexDirection: 'row', gap: space.md },
  postcode: { flex: 2 },
  city: { flex: 3 },
  longText: { minHeight: 130 },
  tickText: { flex: 1 },
  link: { padding: space.md, borderRadius: sizes.radius, backgroundColor: colours.background },
});
