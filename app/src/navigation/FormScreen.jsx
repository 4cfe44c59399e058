import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/atoms/Button';
import { ActionRow } from '../components/molecules/ActionRow';
import { Form, FormFailure, SubmitButton } from '../components/molecules/Form';
import { Page } from '../components/molecules/Page';
import { Section } from '../components/molecules/Section';
import { useDiscardQuestion } from '../components/molecules/useDiscardQuestion';
import { useUnloadGuard } from '../utils/useUnloadGuard';

/** Asks before typed text is left behind. */
function LeaveGuard() {
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const { mayDiscard, question } = useDiscardQuestion();
  useUnloadGuard(dirty);
  usePreventRemove(dirty && !isSubmitting, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
  return question;
}

/**
 * A Form that fills a Screen: its fields in one section, its actions in view below.
 * `onSubmit` leaves the screen itself. `actions` go before Cancel, and `submit` is Save's props.
 */
export function FormScreen({ heading, icon, actions, submit, children, ...form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Form {...form}>
      <>
        <Page narrow>
          <FormFailure />
          <Section title={heading} icon={icon}>
            {children}
          </Section>
        </Page>
        <ActionRow narrow>
          {actions}
          <Button mode="outlined" label={t('cancel')} onPress={() => navigation.goBack()} />
          <SubmitButton {...submit} />
        </ActionRow>
        <LeaveGuard />
      </>
    </Form>
  );
}
