import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/atoms/Button';
import { ActionRow } from '../components/molecules/ActionRow';
import { Form, FormFailure, SubmitButton } from '../components/molecules/Form';
import { Page } from '../components/molecules/Page';
import { Section } from '../components/molecules/Section';
import { useConfirm } from '../components/molecules/useConfirm';

/** Asks before typed text is left behind. */
function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const { confirm, confirmation } = useConfirm();
  usePreventRemove(dirty && !isSubmitting, async ({ data }) => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      cancelLabel: t('leave.stay'),
    };
    if (await confirm({ ...question, label: t('discard'), icon: 'delete', tone: 'danger' }))
      navigation.dispatch(data.action);
  });
  return confirmation;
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
