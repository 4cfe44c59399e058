import { StyleSheet } from 'react-native';
import { space } from '../../themes/theme';
import { Text } from './Text';

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <Text
      variant="note"
      muted
      tone={error ? 'danger' : undefined}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error || hint}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { marginTop: space.xs, marginHorizontal: space.xs } });
