import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { sizes } from '../../themes/theme';
import { FieldMessage } from './FieldMessage';

export function TextField({ label, error, hint, style, ...props }) {
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        style={!props.multiline && styles.line}
        {...props}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { height: sizes.field } });
