import { StyleSheet, View } from 'react-native';
import { colours, shadow, sizes, space } from '../../themes/theme';

/** A card over the foot of the plan, whose parts wrap on a phone. */
export function FloatingCard({ children, ...props }) {
  return (
    <View style={styles.place}>
      <View {...props} style={styles.card}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: sizes.formWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
    backgroundColor: colours.surface,
    ...shadow,
  },
});
