import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { QueryState } from '../../../components/molecules/QueryState';
import { HeaderButton } from '../../../components/organisms/Header';
import { useFloorPlanData } from '../../../hooks/plans/useFloorPlanData';
import { Screen } from '../../../navigation/Screen';
import { PlanWorkspace } from './PlanWorkspace';

export default function FloorPlanScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId, ...arrival } = route.params;
  const query = useFloorPlanData(projectId);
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
