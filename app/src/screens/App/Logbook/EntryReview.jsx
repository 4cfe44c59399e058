import {
  commentSchema,
  DETAIL_FIELDS,
  entryDetailsSchema,
  reasonSchema,
} from '@bmf/rules/entrySchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { FormDialog } from '../../../components/molecules/FormDialog';
import { PromptDialog } from '../../../components/molecules/PromptDialog';
import { EntryDetailsFields } from '../../../components/organisms/EntryDetailsFields';
import { useReview } from '../../../hooks/logbook/useReview';
import { useRecordAction } from '../../../hooks/office/useRecords';
import { logbookStyles as styles } from '../../../styles/logbookStyles';

function CorrectionDialog({ entry: latest, onSubmit, onClose }) {
  const { t } = useTranslation('portal');
  // What the planner saw: a value that a technician changes meanwhile must not count as touched.
  const [seen] = useState(latest);
  return (
    <FormDialog
      keepsTyping
      title={t('review.correctTitle', { label: seen.label })}
      schema={entryDetailsSchema}
      initialValues={Object.fromEntries(DETAIL_FIELDS.map((name) => [name, seen[name] ?? '']))}
      onSubmit={(details) => onSubmit({ entry: { ...seen, updatedAt: latest.updatedAt }, details })}
      onClose={onClose}
    >
      <EntryDetailsFields />
    </FormDialog>
  );
}

function ReopenProject({ projectId }) {
  const { t } = useTranslation('portal');
  const reopen = useRecordAction('projects', 'reopen', { success: t('review.reopened') });
  return (
    <>
      <Text muted style={styles.remark}>
        {t('review.projectDone')}
      </Text>
      <Button
        mode="outlined"
        icon="lock-open-variant-outline"
        label={t('review.reopen')}
        loading={reopen.isPending}
        onPress={() => reopen.run({ id: projectId })}
      />
    </>
  );
}

/** A planner's actions on an entry. In a done project, only sending back needs no reopening. */
export function EntryReview({ entry, isProjectDone }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const { correct, sendBack, remove } = useReview(entry.id);
  const [asked, setAsked] = useState(null);
  const close = () => setAsked(null);
  const { label } = entry;
  const deleteLook = { label: t('delete'), icon: 'delete', tone: 'danger' };
  const sendBackLook = { label: t('review.sendBack'), icon: 'undo-variant' };

  async function removeAndLeave(values) {
    await remove.submit(values);
    navigation.goBack();
  }

  return (
    <ActionRow>
      {isProjectDone ? (
        <ReopenProject projectId={entry.projectId} />
      ) : (
        <Button
          {...deleteLook}
          mode="outlined"
          onPress={() => setAsked('delete')}
          style={styles.leftAction}
        />
      )}
      {entry.status === 'finished' && (
        <Button {...sendBackLook} mode="outlined" onPress={() => setAsked('sendBack')} />
      )}
      {!isProjectDone && (
        <Button label={t('review.correct')} icon="pencil" onPress={() => setAsked('correct')} />
      )}
      {asked === 'correct' && (
        <CorrectionDialog entry={entry} onSubmit={correct.submit} onClose={close} />
      )}
      {asked === 'sendBack' && (
        <PromptDialog
          title={t('review.sendBackTitle', { label })}
          message={t('review.sendBackMessage')}
          label={t('review.comment')}
          schema={commentSchema}
          submit={sendBackLook}
          onSubmit={sendBack.submit}
          onClose={close}
        />
      )}
      {asked === 'delete' && (
        <PromptDialog
          title={t('review.deleteTitle', { label })}
          message={t('review.deleteMessage')}
          label={t('review.reason')}
          schema={reasonSchema}
          submit={deleteLook}
          onSubmit={removeAndLeave}
          onClose={close}
        />
      )}
    </ActionRow>
  );
}

export function ConfirmPinButton({ entryId }) {
  const { t } = useTranslation('portal');
  const { confirmPin } = useReview(entryId);
  return (
    <Button
      label={t('review.confirmPin')}
      icon="map-marker-check"
      loading={confirmPin.isPending}
      onPress={() => confirmPin.run()}
    />
  );
}
