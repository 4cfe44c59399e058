import { DETAIL_FIELDS, entryDetailsSchema } from '@bmf/rules/entrySchemas';
import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { EntryHeading } from '../../../components/molecules/EntryHeading';
import { Form, SubmitButton } from '../../../components/molecules/Form';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { useDiscardQuestion } from '../../../components/molecules/useDiscardQuestion';
import { EntryDetailsFields } from '../../../components/organisms/EntryDetailsFields';
import { useRepositories } from '../../../context/AccountContext';
import { useDraftFields } from '../../../hooks/entries/useDraftFields';
import { showSaved } from '../../../hooks/entries/useDrafts';
import { unsavedWorkIn, useDraftView, useRecentValues } from '../../../hooks/entries/useEntryDraft';
import { styles } from '../../../styles/entryPanelStyles';
import { tones } from '../../../themes/theme';
import { showSuccess } from '../../../utils/toast';
import { OfficeNotices, SaveNotice } from './EntryNotices';
import { EntryPhotos } from './EntryPhotos';

const ALL_TOUCHED = Object.fromEntries(DETAIL_FIELDS.map((name) => [name, true]));

/** The server's word on a field stands until the person changes that field. */
function refusedFields(entry, typed) {
  const refused = Object.entries(entry?.failure?.fields ?? {});
  const isUnchanged = ([name]) =>
    name in typed && `${typed[name] ?? ''}` === `${entry[name] ?? ''}`;
  return Object.fromEntries(refused.filter(isUnchanged));
}

function Details({ draft, view, entryId, readOnly }) {
  const { setTouched } = useFormikContext();
  const recent = useRecentValues(entryId);
  useDraftFields(draft, view.details);

  // Neither a refusal nor a waiting photo comes by way of Save, yet both need the errors shown.
  const needsCorrection = Boolean(view.entry?.failure) || view.hasUnsavedPhoto;
  useEffect(() => {
    if (needsCorrection) setTouched(ALL_TOUCHED);
  }, [needsCorrection, setTouched]);

  return <EntryDetailsFields recent={recent} disabled={readOnly} />;
}

export function EntryForm({ draft, project, entryId, isWide, onClose, onMovePin }) {
  const { t } = useTranslation('entry');
  const { files } = useRepositories();
  const { confirm, confirmation } = useConfirm();
  const { mayDiscard, question } = useDiscardQuestion();
  const view = useDraftView(draft);
  const { entry, pin, canDelete } = view;
  const isDone = project.status === 'done';
  // Work begun before the project closed can still be saved, for the office to review.
  const readOnly = isDone && !view.hasUnsavedWork;

  async function save() {
    if (!(await draft.save())) return;
    showSaved(draft.getState().entry);
    onClose();
  }

  async function close() {
    const { isAny, hasPhoto } = await unsavedWorkIn(draft);
    const message = hasPhoto ? t('confirm.discardPhoto') : undefined;
    if (isAny && !((await mayDiscard(message)) && (await draft.discard()))) return;
    onClose();
  }

  async function remove() {
    const title = t('confirm.deleteTitle', { label: entry.label });
    const words = { title, message: t('confirm.deleteMessage'), label: t('delete') };
    if (!(await confirm({ ...words, icon: 'delete', tone: 'danger' })) || !(await draft.remove()))
      return;
    showSuccess(t('deleted'));
    onClose();
  }

  const notices = <OfficeNotices view={view} isDone={isDone} />;
  return (
    <Form
      schema={entryDetailsSchema}
      check={(typed) => refusedFields(entry, typed)}
      initialValues={view.details}
      onSubmit={save}
    >
      <>
        <EntryHeading
          entry={entry}
          plan={project.floorPlans.find(({ id }) => id === pin.floorPlanId)}
          pin={pin}
          openFile={files.open}
          onClose={close}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isWide && styles.wideContent]}
        >
          {!isWide && notices}
          <EntryPhotos
            draft={draft}
            view={view}
            readOnly={readOnly}
            openFile={files.open}
            style={isWide ? styles.wideSlots : styles.slots}
          />
          <View style={[styles.details, isWide && styles.wideDetails]}>
            {isWide && notices}
            <Details draft={draft} view={view} entryId={entryId} readOnly={readOnly} />
            {!canDelete && !readOnly && (
              <Text variant="note" muted>
                {t('notice.cannotDelete')}
              </Text>
            )}
          </View>
        </ScrollView>
        <SaveNotice view={view} />
        {!readOnly && (
          <ActionRow>
            <IconButton
              icon="delete-outline"
              label={t('delete')}
              color={tones.danger.strong}
              disabled={!canDelete}
              onPress={entry ? remove : close}
            />
            <Button mode="outlined" label={t('movePin')} icon="cursor-move" onPress={onMovePin} />
            <SubmitButton style={styles.save} />
          </ActionRow>
        )}
        {confirmation}
        {question}
      </>
    </Form>
  );
}
