import { completionObstacle, openMarkerCount } from '@bmf/rules/projectStatus';
import { ENTRY_STATUSES } from '@bmf/rules/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Pill } from '../../../components/atoms/Pill';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { Notice } from '../../../components/molecules/Notice';
import { Columns, Page } from '../../../components/molecules/Page';
import { ProjectSyncMarks } from '../../../components/molecules/ProjectSyncMarks';
import { QueryState } from '../../../components/molecules/QueryState';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { FloorPlanLinks } from '../../../components/organisms/FloorPlanLinks';
import { ProjectFacts } from '../../../components/organisms/ProjectFacts';
import { useIsOnline } from '../../../context/AccountContext';
import { useUnsavedDrafts } from '../../../hooks/entries/useUnsavedDrafts';
import { useProject } from '../../../hooks/projects/useProject';
import { useProjectWork } from '../../../hooks/projects/useProjectWork';
import { useAppHeldOffline } from '../../../hooks/sync/useAppHeldOffline';
import { Screen } from '../../../navigation/Screen';
import { projectDetailStyles as styles } from '../../../styles/projectDetailStyles';
import { statusLooks } from '../../../themes/theme';

function PinCounts({ pins }) {
  const { t } = useTranslation('work');
  if (pins.length === 0) return <Pill quiet label={t('noPins')} />;
  return ENTRY_STATUSES.map((status) => {
    const count = pins.filter((pin) => pin.status === status).length;
    const label = t('statusCount', { count, status: t(`status.${status}`).toLowerCase() });
    return count > 0 && <Pill key={status} quiet label={label} {...statusLooks[status]} />;
  });
}

/** Why Mark complete is disabled or was refused, with the way to the pins at fault. */
function CompletionNotice({ project, pins = [], onShowPins }) {
  const { t } = useTranslation('work');
  const obstacle = completionObstacle(project);
  const { refusal, status } = project;
  if (status === 'done') return <Notice tone="success" icon="lock" message={t('readOnly')} />;
  if (!obstacle && !refusal) return null;
  const blocking = new Set(refusal?.entryIds);
  const labels = pins.filter(({ id }) => blocking.has(id)).map(({ label }) => label);
  const text = refusal
    ? {
        tone: 'danger',
        title: t('completeRefused'),
        message: [refusal.message, labels.join(', ')].filter(Boolean).join('\n'),
      }
    : { message: t(`obstacle.${obstacle}`, { count: openMarkerCount(project) }) };
  return (
    <Notice {...text}>
      {obstacle === 'unfinished_entries' && (
        <Button
          mode="outlined"
          icon="map-marker-alert"
          label={t('showPins')}
          onPress={onShowPins}
        />
      )}
    </Notice>
  );
}

function DraftsNotice({ count, onOpen }) {
  const { t } = useTranslation('work');
  return (
    <Notice tone="warning" icon="pencil" message={t('drafts.notice', { count })}>
      <Button mode="outlined" icon="map-marker" label={t('drafts.open')} onPress={onOpen} />
    </Notice>
  );
}

function ProjectWork({ project, navigation }) {
  const { t } = useTranslation('work');
  const { pins, start, complete } = useProjectWork(project);
  const drafts = useUnsavedDrafts(project.id);
  const { confirm, confirmation } = useConfirm();
  const device = { isOnline: useIsOnline(), isAppHeld: useAppHeldOffline() };
  const open = (screen, params) =>
    navigation.navigate(screen, { projectId: project.id, ...params });

  async function markComplete() {
    const question = {
      title: t('drafts.completeTitle'),
      message: `${t('drafts.notice', { count: drafts.length })} ${t('drafts.completeHint')}`,
      label: t('drafts.completeAnyway'),
    };
    if (drafts.length === 0 || (await confirm(question))) await complete.run();
  }

  const floors = (
    <>
      {drafts?.length > 0 && (
        <DraftsNotice
          count={drafts.length}
          onOpen={() => open('FloorPlan', { entryId: drafts.at(-1).entryId })}
        />
      )}
      <FloorPlanLinks
        plans={project.floorPlans}
        marksOf={(plan) =>
          pins && <PinCounts pins={pins.filter((pin) => pin.floorPlanId === plan.id)} />
        }
        onOpen={(plan) => open('FloorPlan', { floorPlanId: plan.id })}
      />
      <CompletionNotice
        project={project}
        pins={pins}
        onShowPins={() => open('FloorPlan', { show: 'unfinished' })}
      />
    </>
  );
  return (
    <>
      <Page>
        <Columns left={floors} right={<ProjectFacts project={project} />} />
      </Page>
      <ActionRow>
        <View style={styles.marks}>
          <ProjectSyncMarks project={project} {...device} />
        </View>
        <Button
          mode="outlined"
          icon="book-open-variant"
          label={t('screen.logbook')}
          onPress={() => open('Logbook')}
        />
        {project.status === 'assigned' && (
          <Button
            icon="play"
            label={t('start')}
            loading={start.isPending}
            onPress={() => start.run()}
          />
        )}
        {project.status !== 'done' && (
          <Button
            icon="check-all"
            tone="success"
            label={t('complete')}
            disabled={!drafts || Boolean(completionObstacle(project))}
            loading={complete.isPending}
            onPress={markComplete}
          />
        )}
      </ActionRow>
      {confirmation}
    </>
  );
}

export default function ProjectDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useProject(route.params.projectId);
  return (
    <Screen title={query.data?.title ?? t('project.section')} subtitle={query.data?.building.name}>
      <QueryState query={query}>
        {(project) => <ProjectWork project={project} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
}
