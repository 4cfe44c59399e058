import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, space } from '../../themes/theme';

/** A screen's scrolling content, centred. `narrow` suits a form. */
export function Page({ narrow, children, ...props }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...props}>
      <View style={[styles.page, { maxWidth: narrow ? sizes.formWidth : sizes.pageWidth }]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** `left` and `right` side by side where there is room, otherwise one above the other. */
export function Columns({ left, right }) {
  const isWide = useWindowDimensions().width >= sizes.wide;
  const column = [styles.column, isWide && styles.half];
  return (
    <View style={[styles.column, isWide && styles.row]}>
      <View style={column}>{left}</View>
      <View style={column}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', alignSelf: 'center', padding: space.lg, gap: space.lg },
  column: { gap: space.lg },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
