import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime } from '../../utils/format';
import { StatusPill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { Row, Section } from '../molecules/Section';

/** The instructions, project and building sections of a project's page. */
export function ProjectFacts({ project }) {
  const { t } = useTranslation();
  const { building } = project;
  return (
    <>
      <Section title={t('project.instructions')} icon="text-box-outline">
        <Text selectable muted={!project.instructions}>
          {project.instructions ?? t('project.noInstructions')}
        </Text>
      </Section>
      <Section title={t('project.section')} icon="clipboard-text-outline">
        <Row label={t('project.status')} value={<StatusPill status={project.status} />} />
        <Row
          label={t('project.progress')}
          value={t('project.finishedOfTotal', { replace: project })}
        />
        <Row
          label={t('project.plannedDate')}
          value={formatDate(project.plannedDate) ?? t('notSet')}
        />
        <Row label={t('project.technician')} value={project.technicianName} />
        <Row label={t('project.completedAt')} value={formatDateTime(project.completedAt)} />
      </Section>
      <Section title={t('project.building')} icon="office-building">
        <Row label={t('project.name')} value={building.name} />
        <Row
          label={t('project.address')}
          value={`${building.street}\n${building.postcode} ${building.city}`}
        />
        <Row label={t('project.client')} value={building.organisationName} />
      </Section>
    </>
  );
}
