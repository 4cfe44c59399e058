import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';

/** `children` are the buttons that lead on. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} color={colours.secondary} />
      </View>
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text muted style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.selected,
  },
  text: { textAlign: 'center', maxWidth: 440 },
});
