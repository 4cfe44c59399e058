import { statusAfterAssigning } from '@bmf/rules/projectStatus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { FieldMessage } from '../../../components/atoms/FieldMessage';
import { Text } from '../../../components/atoms/Text';
import { Tick } from '../../../components/atoms/Tick';
import { useFormField } from '../../../components/molecules/Form';
import { FormDialog } from '../../../components/molecules/FormDialog';
import { QueryState } from '../../../components/molecules/QueryState';
import { useRecordAction } from '../../../hooks/office/useRecords';
import { useActiveTechnicians } from '../../../hooks/office/useTechnicians';
import { assignStyles as styles } from '../../../styles/projectsStyles';
import { showSuccess } from '../../../utils/toast';
import { HandoverWarning } from './HandoverWarning';

const NOBODY = 'nobody';

function Choices({ projects, technicians }) {
  const { t } = useTranslation('office');
  const { value, error, onChange } = useFormField('choice');
  const allWith = (id) => projects.every(({ technicianId }) => technicianId === id);
  const options = technicians
    .filter(({ id }) => !allWith(id))
    .map(({ id, name, openProjectCount: count }) => ({
      id,
      name,
      note: t('projects.workload', { count }),
    }));
  const hasNoOthers = options.length === 0;
  if (!allWith(null) && projects.every(({ status }) => statusAfterAssigning(status, null))) {
    options.push({ id: NOBODY, name: t('projects.nobody'), note: t('assign.backToDraft') });
  }
  return (
    <View>
      <Text variant="strong">{t('assign.to')}</Text>
      <FieldMessage error={error} hint={hasNoOthers && t('assign.noTechnicians')} />
      <View role="radiogroup" aria-label={t('assign.to')} style={styles.options}>
        {options.map(({ id, name, note }) => (
          <Tick
            key={id}
            role="radio"
            checked={id === value}
            style={[styles.option, id === value && styles.chosen]}
            onPress={() => onChange(id)}
          >
            <Text style={styles.name}>{name}</Text>
            <Text variant="note" muted>
              {note}
            </Text>
          </Tick>
        ))}
      </View>
    </View>
  );
}

/** Gives `projects` to one technician, with what their present tablets last reported in view. */
export function AssignDialog({ projects, onAssigned, onClose }) {
  const { t } = useTranslation('office');
  const technicians = useActiveTechnicians();
  const assign = useRecordAction('projects', 'assign');
  const count = projects.length;
  const verb = projects.some((each) => each.technicianId) ? 'reassign' : 'assign';

  async function submit({ choice }) {
    const technician = technicians.data.find(({ id }) => id === choice);
    const technicianId = choice === NOBODY ? null : choice;
    await assign.submit({ ids: projects.map(({ id }) => id), technicianId });
    showSuccess(
      t(technicianId ? 'assign.done' : 'assign.cleared', { count, name: technician?.name }),
    );
    onAssigned?.();
  }

  return (
    <FormDialog
      title={t(`assign.${verb}Title`, { count, title: projects[0].title })}
      schema={object({ choice: string().required(t('assign.choose')) })}
      initialValues={{ choice: '' }}
      submit={{ label: t(`assign.${verb}`), icon: 'account-arrow-right' }}
      onSubmit={submit}
      onClose={onClose}
    >
      <HandoverWarning projects={projects} />
      <QueryState query={technicians}>
        {(found) => <Choices projects={projects} technicians={found} />}
      </QueryState>
    </FormDialog>
  );
}
