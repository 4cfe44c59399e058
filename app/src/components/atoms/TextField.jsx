import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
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
        {...props}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
