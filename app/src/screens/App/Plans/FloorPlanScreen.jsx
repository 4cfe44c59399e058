import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { QueryState } from '../../../components/molecules/QueryState';
import { HeaderButton } from '../../../components/organisms/Header';
import { useTablet } from '../../../context/TabletContext';
import { useUnsavedDrafts } from '../../../hooks/entries/useUnsavedDrafts';
import { useFloorPlanData } from '../../../hooks/plans/useFloorPlanData';
import { Screen } from '../../../navigation/Screen';
import { PlanWorkspace } from './PlanWorkspace';

const NO_DRAFTS = [];

function FloorPlan({ route, navigation, drafts }) {
  const { t } = useTranslation();
  const { projectId, ...arrival } = route.params;
  const query = useFloorPlanData(projectId, drafts);
  const project = query.data?.project;
  const logbook = (
    <HeaderButton
      icon="book-open-variant"
      label={t('screen.logbook')}
      onPress={() => navigation.navigate('Logbook', { projectId })}
    />
  );
  return (
    <Screen
      title={project?.title ?? t('screen.floorPlans')}
      subtitle={project?.building.name}
      actions={project && logbook}
    >
      <QueryState query={query}>
        {(data) =>
          data.project.floorPlans.length === 0 ? (
            <EmptyState icon="floor-plan" title={t('project.noFloorPlans')} />
          ) : (
            <PlanWorkspace key={projectId} {...data} arrival={arrival} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function FloorPlanWithDrafts(props) {
  return <FloorPlan {...props} drafts={useUnsavedDrafts(props.route.params.projectId)} />;
}

export default function FloorPlanScreen(props) {
  return useTablet() ? (
    <FloorPlanWithDrafts {...props} />
  ) : (
    <FloorPlan {...props} drafts={NO_DRAFTS} />
  );
}
