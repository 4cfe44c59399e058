import { StyleSheet, View } from 'react-native';
import { colours, sizes, space, tones, type } from '../../themes/theme';
import { FieldMessage } from '../atoms/FieldMessage';
import { Text } from '../atoms/Text';

export const outlinedInputStyle = {
  height: sizes.field - 2,
  paddingLeft: space.lg,
  paddingRight: space.lg,
  borderWidth: 0,
  backgroundColor: 'transparent',
  color: colours.text,
  fontSize: type.body.fontSize,
};

/** The outline and label of a text field, around a picker. */
export function OutlinedField({ label, error, hint, style, children }) {
  return (
    <View style={style}>
      <View style={[styles.outline, Boolean(error) && styles.invalid]}>
        {children}
        <Text muted tone={error ? 'danger' : undefined} aria-hidden style={styles.label}>
          {label}
        </Text>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    marginTop: 6,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: 8,
    backgroundColor: colours.surface,
  },
  invalid: { borderColor: tones.danger.strong },
  label: {
    position: 'absolute',
    top: -8,
    left: 11,
    paddingHorizontal: space.xs,
    fontSize: 12,
    lineHeight: 14,
    backgroundColor: colours.surface,
  },
});
