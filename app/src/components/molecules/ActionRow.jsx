import { StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';

/** Buttons that stay in view below scrolling content, the main one last. */
export function ActionRow({ narrow, children }) {
  return (
    <View style={styles.bar}>
      <View style={[styles.row, { maxWidth: narrow ? sizes.formWidth : sizes.pageWidth }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.surface, borderTopWidth: 1, borderTopColor: colours.border },
  row: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
