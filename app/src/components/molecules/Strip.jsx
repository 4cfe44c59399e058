import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';

/** A line above every screen, for as long as something holds. */
export function Strip({ icon, message }) {
  return (
    <View role="status" style={styles.strip}>
      <Icon name={icon} size={18} color={colours.primaryDark} />
      <Text variant="note" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colours.accent,
  },
  text: { flexShrink: 1, fontWeight: '700', color: colours.primaryDark },
});
