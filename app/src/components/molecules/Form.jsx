import { validate } from '@bmf/rules/validate';
import { Formik, useField, useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { errorMessage } from '../../utils/errors';
import { Button } from '../atoms/Button';
import { TextField } from '../atoms/TextField';
import { Notice } from './Notice';

/**
 * Formik on one of the rules' schemas. `onSubmit` gets the tidied values; if it throws, the form
 * keeps what was typed and shows why. `check` adds errors that span fields.
 */
export function Form({ schema, check, onSubmit, ...props }) {
  const isSending = useRef(false);
  const submit = async (typed, form) => {
    if (isSending.current) return;
    isSending.current = true;
    form.setStatus(undefined);
    try {
      await onSubmit(validate(schema, typed).value, form);
    } catch (error) {
      const shownBelowField = Object.keys(error.fields ?? {}).some((name) => name in typed);
      if (shownBelowField) form.setErrors(error.fields);
      else form.setStatus(errorMessage(error));
    } finally {
      isSending.current = false;
    }
  };
  const findErrors = (typed) => ({ ...check?.(typed), ...validate(schema, typed).errors });
  return <Formik {...props} validate={findErrors} onSubmit={submit} />;
}

/** The props that bind a SelectField, a DateField or a ChipRow to the form's field `name`. */
export function useFormField(name) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return { value, error: touched ? error : undefined, onChange: setValue };
}

/** Any such control, bound: `<FormField as={DateField} name="plannedDate" label=… />`. */
export function FormField({ as: Control, name, ...props }) {
  return <Control {...useFormField(name)} {...props} />;
}

export function FormText({ name, ...props }) {
  const { value, error, onChange } = useFormField(name);
  const { setFieldTouched, submitForm } = useFormikContext();
  return (
    <TextField
      value={String(value ?? '')}
      error={error}
      onChangeText={onChange}
      // An error that appeared on leaving an empty field would move the button being pressed.
      onBlur={() => value && setFieldTouched(name)}
      onSubmitEditing={props.multiline ? undefined : submitForm}
      {...props}
    />
  );
}

export function FormEmail(props) {
  return <FormText inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function FormPassword(props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <TextInput.Icon
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <FormText
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      right={toggle}
      {...props}
    />
  );
}

/** Why the last submit failed, where no one field is at fault. */
export function FormFailure() {
  const { status } = useFormikContext();
  return status ? <Notice tone="danger" message={status} /> : null;
}

export function SubmitButton(props) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <Button
      label={t('save')}
      icon="content-save"
      loading={isSubmitting}
      onPress={submitForm}
      {...props}
    />
  );
}
