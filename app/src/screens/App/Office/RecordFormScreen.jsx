import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { QueryState } from '../../../components/molecules/QueryState';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { useRecordAction, useRecordToEdit } from '../../../hooks/office/useRecords';
import { FormScreen } from '../../../navigation/FormScreen';
import { Screen } from '../../../navigation/Screen';
import { recordFormStyles as styles } from '../../../styles/recordFormStyles';
import { errorMessage } from '../../../utils/errors';
import { formValuesOf, touchedValues } from '../../../utils/formValues';

/** Leaves the form, and the screens under it that show the same record. */
function leaveRecord(navigation, id) {
  const routes = [...navigation.getState().routes].reverse();
  navigation.pop(routes.findIndex(({ params = {} }) => !Object.values(params).includes(id)));
}

function DeleteButton({ kind, record, obstacle }) {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const { isSubmitting, setStatus, setSubmitting } = useFormikContext();
  const { confirm, confirmation } = useConfirm();
  const remove = useRecordAction(kind, 'remove', { success: t('form.deleted') });
  const look = { label: t('delete'), icon: 'delete', tone: 'danger' };

  async function deleteRecord() {
    if (obstacle) return setStatus(obstacle);
    const title = t('form.deleteTitle', { name: record.name ?? record.title });
    if (!(await confirm({ title, message: t(`${kind}.deleteHint`), ...look }))) return;
    // While it is submitting, the form does not ask about what was typed.
    setSubmitting(true);
    try {
      await remove.submit(record.id);
      leaveRecord(navigation, record.id);
    } catch (error) {
      setStatus(errorMessage(error));
      setSubmitting(false);
    }
  }

  return (
    <>
      <Button
        {...look}
        mode="text"
        compact
        disabled={isSubmitting}
        style={styles.delete}
        onPress={deleteRecord}
      />
      {confirmation}
    </>
  );
}

function RecordForm({ kind, record, defaults, deletion, onCreated, children, ...form }) {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const { id } = record;
  const [initialValues] = useState(() => formValuesOf(form.schema, { ...defaults, ...record }));
  const save = useRecordAction(kind, id ? 'update' : 'create', { success: t('saved') });

  async function submit(values, helpers) {
    // Only what this person touched is sent, so that a colleague's edit to another field stands.
    const fields = id ? touchedValues(form.schema, initialValues, values) : values;
    const saved = Object.keys(fields).length > 0 && (await save.submit({ id, ...fields }));
    if (!id && onCreated) onCreated(saved, helpers);
    else navigation.goBack();
  }

  const deletable = id && deletion?.(record);
  return (
    <FormScreen
      {...form}
      heading={t(`${kind}.one`)}
      initialValues={initialValues}
      actions={deletable && <DeleteButton kind={kind} record={record} {...deletable} />}
      onSubmit={submit}
    >
      {children(record)}
    </FormScreen>
  );
}

/**
 * The screen that adds a record of `kind`, or edits the one with `id`. `children(record)` are its
 * fields, and `defaults` their first values. `deletion(record)` offers Delete by giving an object,
 * with the `obstacle` to show if there is one. The rest goes to FormScreen.
 */
export function RecordFormScreen({ kind, id, ...form }) {
  const { t } = useTranslation('office');
  const query = useRecordToEdit(kind, id);
  return (
    <Screen title={t(`${kind}.${id ? 'edit' : 'add'}`)}>
      <QueryState query={query}>
        {(record) => <RecordForm key={id} kind={kind} record={record} {...form} />}
      </QueryState>
    </Screen>
  );
}
