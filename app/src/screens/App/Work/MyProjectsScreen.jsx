import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/molecules/ChipRow';
import { CardList } from '../../../components/organisms/CardList';
import { MyProjectCard } from '../../../components/organisms/MyProjectCard';
import { useIsOnline } from '../../../context/AccountContext';
import { useMyProjects } from '../../../hooks/projects/useMyProjects';
import { useAppHeldOffline } from '../../../hooks/sync/useAppHeldOffline';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { Screen } from '../../../navigation/Screen';
import { TabletNotices } from './TabletNotices';

const FILTERS = ['assigned', 'in_progress', 'done'];

export default function MyProjectsScreen({ navigation, route }) {
  const { t } = useTranslation('work');
  const { query, refresh } = useMyProjects();
  const device = { isOnline: useIsOnline(), isAppHeld: useAppHeldOffline() };
  const hasSynced = useSyncStatus((status) => Boolean(status.lastSyncAt));
  const filter = FILTERS.find((status) => status === route.params?.status);
  const projects = query.data ?? [];
  const withStatus = (status) => projects.filter((project) => project.status === status);
  // Old, done projects have the earliest dates, and must not push today's work down.
  const toDoFirst = [...projects.filter(({ status }) => status !== 'done'), ...withStatus('done')];

  function emptyText() {
    if (projects.length > 0)
      return { title: t('noneWithStatus', { status: t(`status.${filter}`).toLowerCase() }) };
    const key = hasSynced ? 'noProjects' : 'fetchingProjects';
    return { title: t(key), message: t(`${key}Hint`) };
  }

  const header = (
    <>
      <TabletNotices />
      <ChipRow
        label={t('filter')}
        value={filter}
        onChange={(status) => navigation.setParams({ status })}
        options={[
          { value: undefined, label: t('all'), count: projects.length },
          ...FILTERS.map((value) => ({
            value,
            label: t(`status.${value}`),
            count: withStatus(value).length,
          })),
        ]}
      />
    </>
  );
  return (
    <Screen title={t('screen.myProjects')}>
      <CardList
        grid
        query={query}
        items={filter ? withStatus(filter) : toDoFirst}
        header={header}
        empty={{ icon: 'clipboard-text-outline', ...emptyText() }}
        onRefresh={refresh}
        renderCard={(project) => (
          <MyProjectCard
            project={project}
            {...device}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          />
        )}
      />
    </Screen>
  );
}
