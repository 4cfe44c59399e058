import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';
import { Dialog } from './Dialog';

/**
 * `await confirm({ title, message, label, icon, tone })` gives true or false. The caller draws
 * `confirmation`, because iOS shows a dialog over another only when it is nested in it.
 */
export function useConfirm() {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(null);
  const confirm = (question) => new Promise((resolve) => setAsked({ ...question, resolve }));
  const answer = (isYes) => () => {
    setAsked(null);
    asked.resolve(isYes);
  };
  const confirmation = asked && (
    <Dialog
      title={asked.title}
      onClose={answer(false)}
      actions={
        <>
          <Button
            mode="outlined"
            label={asked.cancelLabel ?? t('cancel')}
            onPress={answer(false)}
          />
          <Button
            label={asked.label}
            icon={asked.icon ?? 'check'}
            tone={asked.tone}
            onPress={answer(true)}
          />
        </>
      }
    >
      <Text>{asked.message}</Text>
    </Dialog>
  );
  return { confirm, confirmation };
}
