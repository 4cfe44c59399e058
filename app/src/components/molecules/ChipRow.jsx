import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { Chip } from '../atoms/Chip';

/** One choice among `options` of `{ value, label, count?, icon? }`. `fill` shares out the row. */
export function ChipRow({ label, options, value, onChange, fill, disabled }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          selected={option === value}
          disabled={disabled}
          onPress={() => onChange(option)}
          style={fill && styles.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.sm },
  fill: { flexGrow: 1, paddingHorizontal: space.sm },
});
