import { projectSchema } from '@bmf/rules/officeSchemas';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/molecules/DateField';
import { FormField, FormText, useFormField } from '../../../components/molecules/Form';
import { RecordSelect } from '../../../components/molecules/RecordSelect';
import { useActiveTechnicians } from '../../../hooks/office/useTechnicians';
import { recordFormStyles as styles } from '../../../styles/recordFormStyles';
import { BuildingField } from '../Office/BuildingField';
import { RecordFormScreen } from '../Office/RecordFormScreen';
import { HandoverWarning } from './HandoverWarning';

function TechnicianField({ project }) {
  const { t } = useTranslation('office');
  const field = useFormField('technicianId');
  const { technicianId, technicianName: name } = project;
  const withWorkload = (each) =>
    `${each.name} · ${t('projects.workload', { count: each.openProjectCount })}`;
  return (
    <>
      <RecordSelect
        {...field}
        label={t('project.technician')}
        placeholder={t('projects.nobody')}
        query={useActiveTechnicians()}
        labelOf={withWorkload}
        present={
          technicianId && {
            value: technicianId,
            label: project.needsTechnician ? t('projects.notActive', { name }) : name,
          }
        }
        hint={!field.value && t('projects.draftHint')}
        whenNone={t('assign.noTechnicians')}
      />
      {field.value !== technicianId && <HandoverWarning projects={[project]} />}
    </>
  );
}

export default function ProjectFormScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const { projectId, buildingId } = route.params ?? {};
  return (
    <RecordFormScreen
      kind="projects"
      id={projectId}
      icon="clipboard-text-outline"
      schema={projectSchema}
      defaults={{ buildingId }}
      deletion={({ canDelete }) => canDelete && {}}
      onCreated={({ id }) => navigation.replace('ProjectDetail', { projectId: id })}
    >
      {(project) => {
        const wasAssigned = Boolean(projectId) && !project.canDelete;
        return (
          <>
            <FormText name="title" label={t('projects.title')} autoFocus={!projectId} />
            <BuildingField
              building={project.building}
              disabled={wasAssigned}
              hint={wasAssigned && t('projects.buildingFixed')}
            />
            <TechnicianField project={project} />
            <FormField as={DateField} name="plannedDate" label={t('project.plannedDate')} />
            <FormText
              name="instructions"
              label={t('project.instructions')}
              multiline
              contentStyle={styles.longText}
            />
          </>
        );
      }}
    </RecordFormScreen>
  );
}
