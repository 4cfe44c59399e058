import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadow, sizes, space } from '../../themes/theme';
import { Notice } from './Notice';

const render = ({ type, text1, isVisible }) =>
  isVisible && (
    <View role="status" style={styles.frame}>
      <Notice tone={type} message={text1} style={shadow} />
    </View>
  );

const config = { success: render, danger: render };

/** Over the header's middle, where a toast hides no control. It takes no touch. */
export function Toasts() {
  return (
    <View style={styles.layer} pointerEvents="none">
      <Toast config={config} swipeable={false} topOffset={useSafeAreaInsets().top + space.xs} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  frame: { maxWidth: sizes.formWidth, minWidth: 260, marginHorizontal: space.lg },
});
