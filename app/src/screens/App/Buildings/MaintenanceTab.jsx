import { commentSchema } from '@bmf/rules/entrySchemas';
import { doneSchema } from '@bmf/rules/maintenanceSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/atoms/Text';
import { DateField } from '../../../components/molecules/DateField';
import { FormField } from '../../../components/molecules/Form';
import { FormDialog } from '../../../components/molecules/FormDialog';
import { PromptDialog } from '../../../components/molecules/PromptDialog';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { MaintenanceCard } from '../../../components/organisms/MaintenanceCard';
import { RecordList } from '../../../components/organisms/RecordList';
import { useUser } from '../../../context/SessionContext';
import { useRecordAction, useRecords } from '../../../hooks/office/useRecords';
import { useToday } from '../../../hooks/office/useToday';

function FlagDialog({ item, onClose }) {
  const { t } = useTranslation('office');
  const flag = useRecordAction('maintenanceItems', 'flag', { success: t('maintenance.flagSent') });
  return (
    <PromptDialog
      title={t('maintenance.flagTitle', { name: item.name })}
      message={t('maintenance.flagHint')}
      label={t('maintenance.comment')}
      schema={commentSchema}
      initialValues={{ comment: item.flagComment ?? '' }}
      submit={{ label: t('maintenance.sendFlag'), icon: 'flag' }}
      onSubmit={(fields) => flag.submit({ id: item.id, ...fields })}
      onClose={onClose}
    />
  );
}

function DoneDialog({ item, onClose }) {
  const { t } = useTranslation('office');
  const done = useRecordAction('maintenanceItems', 'recordDone', { success: t('saved') });
  return (
    <FormDialog
      title={t('maintenance.doneTitle', { name: item.name })}
      schema={doneSchema}
      initialValues={{ date: useToday() }}
      onSubmit={(fields) => done.submit({ id: item.id, ...fields })}
      onClose={onClose}
    >
      <Text muted>{t('maintenance.doneHint', { count: item.intervalMonths })}</Text>
      <FormField as={DateField} name="date" label={t('maintenance.doneOn')} />
    </FormDialog>
  );
}

/** A building's maintenance items. A planner keeps them; a client reads and flags them. */
export function MaintenanceTab({ buildingId }) {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const { role } = useUser();
  const query = useRecords('maintenanceItems', { buildingId });
  const clear = useRecordAction('maintenanceItems', 'clearFlag');
  const { confirm, confirmation } = useConfirm();
  const [open, setOpen] = useState(null);
  const openForm = (params) => navigation.navigate('MaintenanceItemForm', params);

  async function clearFlag({ id, name }) {
    const question = {
      title: t('maintenance.clearTitle', { name }),
      message: t('maintenance.clearHint'),
      label: t('maintenance.clearFlag'),
    };
    if (await confirm(question)) await clear.run({ id });
  }

  const plannerActions = (item) => [
    {
      label: t('maintenance.recordDone'),
      icon: 'calendar-check',
      onPress: () => setOpen({ Dialog: DoneDialog, item }),
    },
    { label: t('edit'), icon: 'pencil', onPress: () => openForm({ itemId: item.id }) },
    item.flagged && {
      label: t('maintenance.clearFlag'),
      icon: 'flag-off',
      onPress: () => clearFlag(item),
    },
  ];
  const clientActions = (item) => [
    {
      label: t(item.flagged ? 'maintenance.changeFlag' : 'maintenance.flag'),
      icon: 'flag-outline',
      onPress: () => setOpen({ Dialog: FlagDialog, item }),
    },
  ];

  const isPlanner = role === 'planner';
  const actionsOf = isPlanner ? plannerActions : clientActions;
  const add = { label: t('maintenanceItems.add'), onPress: () => openForm({ buildingId }) };
  return (
    <>
      <RecordList
        query={query}
        add={isPlanner && add}
        hint={t('maintenance.hint')}
        empty={{
          icon: 'wrench-clock',
          title: t('maintenance.none'),
          message: t(`maintenance.noneHint.${role}`),
        }}
        renderCard={(item) => <MaintenanceCard item={item} actions={actionsOf(item)} />}
      />
      {open && <open.Dialog item={open.item} onClose={() => setOpen(null)} />}
      {confirmation}
    </>
  );
}
