import { StyleSheet, View } from 'react-native';
import { colours, tones } from '../../themes/theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, tone = 'info', style }) {
  const percent = Math.round(Math.min(1, value || 0) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].main }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colours.border, overflow: 'hidden' },
  fill: { height: '100%' },
});
