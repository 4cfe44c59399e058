import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/molecules/QueryState';
import { useProject } from '../../../hooks/projects/useProject';
import { Screen } from '../../../navigation/Screen';
import { joinFacts } from '../../../utils/entrySummary';
import { LogbookList } from './LogbookList';

export default function LogbookScreen({ route }) {
  const { t } = useTranslation();
  const query = useProject(route.params.projectId);
  const project = query.data;
  return (
    <Screen
      title={t('screen.logbook')}
      subtitle={
        project && joinFacts(project.title, t('project.finishedOfTotal', { replace: project }))
      }
    >
      <QueryState query={query}>{({ id }) => <LogbookList projectId={id} />}</QueryState>
    </Screen>
  );
}
