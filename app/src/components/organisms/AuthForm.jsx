import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { authStyles as styles } from '../../styles/authStyles';
import { Text } from '../atoms/Text';
import { Brand } from '../molecules/Brand';
import { Form, FormFailure, SubmitButton, useFormField } from '../molecules/Form';
import { Notice } from '../molecules/Notice';

/** What is wrong with the link's token, which has no field to show it under. */
export function LinkError() {
  const { error } = useFormField('token');
  return error ? <Notice tone="danger" message={error} /> : null;
}

/** The card of every screen that comes before signing in. */
export function AuthForm({ title, hint, submitLabel, footer, children, ...form }) {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <View role="main" style={styles.column}>
          <Brand />
          <Form {...form}>
            <View style={styles.card}>
              <Text variant="header" role="heading" aria-level={1}>
                {title}
              </Text>
              {Boolean(hint) && <Text muted>{hint}</Text>}
              {children}
              <FormFailure />
              <SubmitButton label={submitLabel} icon="login" />
              {footer}
            </View>
          </Form>
          <Text style={styles.tagline}>{t('account.tagline')}</Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
