import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useUnloadGuard } from '../../utils/useUnloadGuard';
import { Button } from '../atoms/Button';
import { Dialog } from './Dialog';
import { Form, FormFailure, SubmitButton } from './Form';
import { useDiscardQuestion } from './useDiscardQuestion';

function Frame({ title, submit, keepsTyping, onClose, children }) {
  const { t } = useTranslation();
  const { dirty } = useFormikContext();
  const { mayDiscard, question } = useDiscardQuestion();
  const hasTyping = keepsTyping && dirty;
  useUnloadGuard(hasTyping);
  const close = async () => (!hasTyping || (await mayDiscard())) && onClose();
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
      {question}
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
