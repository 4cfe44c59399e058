import { StyleSheet } from 'react-native';
import { Text } from '../atoms/Text';
import { FormText } from './Form';
import { FormDialog } from './FormDialog';

/** Asks for the one piece of text in `schema`, such as a reason or a comment. */
export function PromptDialog({ schema, message, label, ...props }) {
  const [name] = Object.keys(schema.fields);
  return (
    <FormDialog keepsTyping schema={schema} initialValues={{ [name]: '' }} {...props}>
      <Text>{message}</Text>
      <FormText name={name} label={label} multiline autoFocus contentStyle={styles.text} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 96 } });
