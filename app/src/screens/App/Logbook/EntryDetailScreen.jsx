import { DETAIL_FIELDS } from '@bmf/rules/entrySchemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { StatusPill } from '../../../components/atoms/Pill';
import { Text } from '../../../components/atoms/Text';
import { EntryMarks } from '../../../components/molecules/EntryMarks';
import { Notice } from '../../../components/molecules/Notice';
import { Columns, Page } from '../../../components/molecules/Page';
import { PinPreview } from '../../../components/molecules/PinPreview';
import { QueryState } from '../../../components/molecules/QueryState';
import { Row, Section } from '../../../components/molecules/Section';
import { PhotoPair } from '../../../components/organisms/PhotoPair';
import { useRepositories } from '../../../context/AccountContext';
import { useUser } from '../../../context/SessionContext';
import { useEntry } from '../../../hooks/entries/useEntry';
import { useProject } from '../../../hooks/projects/useProject';
import { Screen } from '../../../navigation/Screen';
import { logbookStyles as styles } from '../../../styles/logbookStyles';
import { detailText, entrySummary, joinFacts } from '../../../utils/entrySummary';
import { formatDateTime } from '../../../utils/format';
import { EntryHistory } from './EntryHistory';
import { ConfirmPinButton, EntryReview } from './EntryReview';

function Summary({ entry }) {
  return (
    <View style={styles.status}>
      <StatusPill status={entry.status} />
      <Text variant="title">{entrySummary(entry)}</Text>
      <EntryMarks entry={entry} />
    </View>
  );
}

function Details({ entry }) {
  const { t } = useTranslation('portal');
  return (
    <Section title={t('entry.details')} icon="clipboard-text-outline" style={styles.column}>
      {DETAIL_FIELDS.map((name) => (
        <Row key={name} label={t(`field.${name}`)} value={detailText(name, entry[name])} />
      ))}
      <Row label={t('entry.technician')} value={entry.createdByName} />
      <Row label={t('entry.logged')} value={formatDateTime(entry.createdAt)} />
      <Row label={t('entry.finished')} value={formatDateTime(entry.finishedAt)} />
    </Section>
  );
}

function Place({ entry, project, isPlanner }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const { files } = useRepositories();
  const { id: entryId, projectId, floorPlanId } = entry;
  const plan = project?.floorPlans.find(({ id }) => id === floorPlanId);
  return (
    <Section title={t('entry.place')} icon="map-marker" style={styles.column}>
      <Row label={t('project.building')} value={project?.building.name} />
      <Row label={t('logbook.floor')} value={plan?.floorLabel} />
      {plan && <PinPreview plan={plan} pin={entry} openFile={files.open} style={styles.place} />}
      {entry.pinNeedsCheck && (
        <Notice tone="warning" message={t('entry.pinNeedsCheck')}>
          {isPlanner && <ConfirmPinButton entryId={entryId} />}
        </Notice>
      )}
      <Button
        mode="outlined"
        icon="floor-plan"
        label={t('entry.showOnPlan')}
        onPress={() => navigation.navigate('FloorPlan', { projectId, floorPlanId, entryId })}
      />
    </Section>
  );
}

function SentBack({ sentBack: { byName, at, comment } }) {
  const { t } = useTranslation('portal');
  const title = t('entry.sentBackBy', { name: byName, time: formatDateTime(at) });
  return <Notice tone="warning" icon="undo-variant" title={title} message={comment} />;
}

export default function EntryDetailScreen({ route }) {
  const { t } = useTranslation('portal');
  const { role } = useUser();
  const { files } = useRepositories();
  const query = useEntry(route.params.entryId);
  const { projectId, label } = query.data ?? {};
  const project = useProject(projectId, { enabled: Boolean(projectId) }).data;
  const isPlanner = role === 'planner';
  return (
    <Screen
      title={label ?? t('entry.title')}
      subtitle={project && joinFacts(project.title, project.building.name)}
    >
      <QueryState query={query}>
        {(entry) => (
          <>
            <Page>
              <Summary entry={entry} />
              {entry.sentBack && <SentBack sentBack={entry.sentBack} />}
              <Section title={t('entry.photos')} icon="camera">
                <PhotoPair entry={entry} openFile={files.open} />
              </Section>
              <Columns
                left={<Details entry={entry} />}
                right={<Place entry={entry} project={project} isPlanner={isPlanner} />}
              />
              {role !== 'client' && <EntryHistory entry={entry} />}
            </Page>
            {isPlanner && <EntryReview entry={entry} isProjectDone={project?.status === 'done'} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
