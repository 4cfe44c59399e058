import { StyleSheet } from 'react-native';
import { sizes, space } from '../themes/theme';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.md },
  controls: { flexDirection: 'row' },
  twoByTwo: { flexWrap: 'wrap', width: 2 * sizes.target },
});
