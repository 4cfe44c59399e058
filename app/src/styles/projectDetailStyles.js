import { StyleSheet } from 'react-native';
import { space } from '../themes/theme';

export const projectDetailStyles = StyleSheet.create({
  marks: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
