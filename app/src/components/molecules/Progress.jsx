import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { ProgressBar } from '../atoms/ProgressBar';
import { Text } from '../atoms/Text';

/** A bar under the name of what is going on, with `detail` such as a size at the right. */
export function Progress({ label, value, detail = `${Math.round((value || 0) * 100)}%`, style }) {
  return (
    <View style={[styles.progress, style]}>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text muted>{detail}</Text>
      </View>
      <ProgressBar label={label} value={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
