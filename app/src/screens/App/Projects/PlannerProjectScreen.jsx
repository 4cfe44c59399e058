import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { Notice } from '../../../components/molecules/Notice';
import { Columns, Page } from '../../../components/molecules/Page';
import { QueryState } from '../../../components/molecules/QueryState';
import { useConfirm } from '../../../components/molecules/useConfirm';
import {
  ArrivalSection,
  AssignmentHistory,
} from '../../../components/organisms/AssignmentSections';
import { FloorPlanLinks } from '../../../components/organisms/FloorPlanLinks';
import { HeaderButton } from '../../../components/organisms/Header';
import { ProjectFacts } from '../../../components/organisms/ProjectFacts';
import { useRecordAction } from '../../../hooks/office/useRecords';
import { useProject } from '../../../hooks/projects/useProject';
import { Screen } from '../../../navigation/Screen';
import { formatDate } from '../../../utils/format';
import { isAssignable } from '../../../utils/projectGroups';
import { AssignDialog } from './AssignDialog';

function Notices({ project: { needsTechnician, technicianName: name, late, plannedDate } }) {
  const { t } = useTranslation('office');
  return (
    <>
      {needsTechnician && (
        <Notice
          tone="warning"
          icon="account-alert"
          title={t('projects.needsSomeone')}
          message={name ? t('projects.technicianGone', { name }) : t('projects.draftHint')}
        />
      )}
      {late && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('projects.late')}
          message={t('projects.lateHint', { date: formatDate(plannedDate) })}
        />
      )}
    </>
  );
}

function ReopenButton({ project: { id, technicianName: name } }) {
  const { t } = useTranslation('office');
  const { confirm, confirmation } = useConfirm();
  const reopen = useRecordAction('projects', 'reopen', { success: t('projects.reopened') });
  const look = { label: t('projects.reopen'), icon: 'lock-open-variant' };
  const question = {
    title: t('projects.reopenTitle'),
    message: t('projects.reopenHint', { name }),
  };
  const ask = async () => (await confirm({ ...question, ...look })) && reopen.run({ id });
  return (
    <>
      <Button {...look} loading={reopen.isPending} onPress={ask} />
      {confirmation}
    </>
  );
}

function ProjectPage({ project, navigation }) {
  const { t } = useTranslation('office');
  const [assigning, setAssigning] = useState(null);
  const { id: projectId, technicianId } = project;
  const left = (
    <>
      <Notices project={project} />
      {Boolean(technicianId) && <ArrivalSection project={project} />}
      <FloorPlanLinks
        plans={project.floorPlans}
        emptyText={t('projects.noFloorPlans')}
        onOpen={({ id }) => navigation.navigate('FloorPlan', { projectId, floorPlanId: id })}
      />
    </>
  );
  const right = (
    <>
      <ProjectFacts project={project} />
      <AssignmentHistory assignments={project.assignments} />
    </>
  );
  return (
    <>
      <Page>
        <Columns left={left} right={right} />
      </Page>
      <ActionRow>
        <Button
          mode="outlined"
          icon="book-open-variant"
          label={t('screen.logbook')}
          onPress={() => navigation.navigate('Logbook', { projectId })}
        />
        {isAssignable(project) ? (
          <Button
            icon="account-arrow-right"
            label={t(technicianId ? 'assign.reassign' : 'assign.assign')}
            onPress={() => setAssigning([project])}
          />
        ) : (
          <ReopenButton project={project} />
        )}
      </ActionRow>
      {assigning && <AssignDialog projects={assigning} onClose={() => setAssigning(null)} />}
    </>
  );
}

export default function PlannerProjectScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const { projectId } = route.params;
  const query = useProject(projectId);
  const project = query.data;
  const actions = project && (
    <>
      <HeaderButton
        icon="office-building"
        label={t('projects.openBuilding')}
        onPress={() => navigation.navigate('BuildingDetail', { buildingId: project.buildingId })}
      />
      {isAssignable(project) && (
        <HeaderButton
          icon="pencil"
          label={t('projects.edit')}
          onPress={() => navigation.navigate('ProjectForm', { projectId })}
        />
      )}
    </>
  );
  return (
    <Screen
      title={project?.title ?? t('projects.one')}
      subtitle={project?.building.name}
      actions={actions}
    >
      <QueryState query={query}>
        {() => <ProjectPage project={project} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
}
