import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { CardList } from '../../../components/organisms/CardList';
import { LogbookCard } from '../../../components/organisms/LogbookCard';
import { LogbookFilters } from '../../../components/organisms/LogbookFilters';
import { useRepositories } from '../../../context/AccountContext';
import { useLogbook, useLogbookScope } from '../../../hooks/logbook/useLogbook';
import { useLogbookFilters } from '../../../hooks/logbook/useLogbookFilters';
import { LogbookActions } from './LogbookActions';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** The logbook of one project, or of every project in a building. */
export function LogbookList({ projectId, buildingId }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const { files } = useRepositories();
  const { filters, isFiltered, chosenProjectId, setFilter, clear } = useLogbookFilters();
  const { projects, plans } = useLogbookScope({ projectId, buildingId });
  const shownProjectId = projectId ?? chosenProjectId;
  const query = useLogbook({ projectId: shownProjectId, buildingId }, filters);
  const shownProjects = projects.filter(({ id }) => !shownProjectId || id === shownProjectId);
  const [projectsById, plansById] = [shownProjects, plans].map(byId);
  const openEntry = useCallback(
    (entryId) => navigation.navigate('EntryDetail', { entryId }),
    [navigation],
  );

  const empty = isFiltered
    ? {
        icon: 'filter-outline',
        title: t('logbook.noMatch'),
        message: t('logbook.noMatchHint'),
        children: <Button mode="outlined" label={t('logbook.clearFilters')} onPress={clear} />,
      }
    : { icon: 'notebook-outline', title: t('logbook.empty'), message: t('logbook.emptyHint') };

  return (
    <>
      <LogbookFilters
        filters={filters}
        projects={projects}
        projectId={chosenProjectId}
        plans={plans}
        onChange={setFilter}
      />
      <CardList
        // Another filter is another list, which starts at its top.
        key={JSON.stringify([shownProjectId, filters])}
        testID="logbook"
        grid
        query={query}
        empty={empty}
        renderCard={(entry) => (
          <LogbookCard
            entry={entry}
            floorLabel={plansById.get(entry.floorPlanId)?.floorLabel}
            projectTitle={projectsById.size > 1 ? projectsById.get(entry.projectId)?.title : null}
            openFile={files.open}
            onOpen={openEntry}
          />
        )}
      />
      {shownProjects.length > 0 && (
        <LogbookActions
          projects={shownProjects}
          hasPlans={plans.length > 0}
          filters={filters}
          isFiltered={isFiltered}
        />
      )}
    </>
  );
}
