import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { joinFacts } from '../../utils/entrySummary';
import { formatDate } from '../../utils/format';
import { ChoiceRow } from '../molecules/ChoiceRow';
import { Dialog } from '../molecules/Dialog';

const MOST_UNSCROLLED = 8;

/** Asks which of a building's projects. Titles recur year after year, so each shows its date. */
export function ProjectChoice({ projects, onChoose, onClose }) {
  const { t } = useTranslation('portal');
  const rowOf = (project) => (
    <ChoiceRow
      key={project.id}
      title={project.title}
      note={joinFacts(
        project.plannedDate && formatDate(project.plannedDate),
        t(`status.${project.status}`),
        t('project.finishedOfTotal', { replace: project }),
      )}
      onPress={() => onChoose(project)}
    />
  );
  const isLong = projects.length > MOST_UNSCROLLED;
  return (
    <Dialog title={t('logbook.whichProject')} scrolls={false} tall={isLong} onClose={onClose}>
      {isLong ? (
        <FlashList
          data={projects}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => rowOf(item)}
        />
      ) : (
        <ScrollView>{projects.map(rowOf)}</ScrollView>
      )}
    </Dialog>
  );
}
