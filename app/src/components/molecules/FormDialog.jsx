import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../atoms/Button';
import { Dialog } from './Dialog';
import { Form, FormFailure, SubmitButton } from './Form';
import { useConfirm } from './useConfirm';

function Frame({ title, submit, keepsTyping, onClose, children }) {
  const { t } = useTranslation();
  const { dirty } = useFormikContext();
  const { confirm, confirmation } = useConfirm();
  const question = {
    title: t('leave.title'),
    message: t('leave.message'),
    cancelLabel: t('leave.stay'),
    label: t('discard'),
    icon: 'delete',
    tone: 'danger',
  };
  const close = async () => (!(keepsTyping && dirty) || (await confirm(question))) && onClose();
  const actions = (
    <>
      <Button mode="outlined" label={t('cancel')} onPress={close} />
      <SubmitButton {...submit} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={close}>
      <FormFailure />
      {children}
      {confirmation}
    </Dialog>
  );
}

/** A Form in a Dialog, which closes once `onSubmit` works. `keepsTyping` asks before losing text. */
export function FormDialog({ schema, check, initialValues, onSubmit, ...frame }) {
  async function submit(values) {
    await onSubmit(values);
    frame.onClose();
  }
  return (
    <Form schema={schema} check={check} initialValues={initialValues} onSubmit={submit}>
      <Frame {...frame} />
    </Form>
  );
}
