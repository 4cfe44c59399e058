import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { ProjectGroupHeading } from '../../../components/molecules/ProjectGroupHeading';
import { PlannerProjectCard } from '../../../components/organisms/PlannerProjectCard';
import { RecordList } from '../../../components/organisms/RecordList';
import { useProjectSelection } from '../../../hooks/office/useProjectSelection';
import { useToday } from '../../../hooks/office/useToday';
import { assignStyles as styles } from '../../../styles/projectsStyles';
import { isHeading, mayGoOn, withGroupHeadings } from '../../../utils/projectGroups';
import { AssignDialog } from './AssignDialog';

const NONE = [];
const rowType = (row) => (isHeading(row) ? 'heading' : 'project');

/** A query's projects in the groups of its `order`, to open, or to assign one or many. */
export function ProjectList({ query, order, showsPlace, ...list }) {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const today = useToday();
  const projects = query.data ?? NONE;
  const rows = useMemo(() => withGroupHeadings(projects, order, today), [projects, order, today]);
  const selection = useProjectSelection(query, (all) => withGroupHeadings(all, order, today));
  const { ids: selectedIds, projects: selected, select } = selection;
  const [assigning, setAssigning] = useState(null);

  const renderCard = (row) =>
    isHeading(row) ? (
      <ProjectGroupHeading
        group={row}
        selectedIds={selectedIds}
        hasMore={mayGoOn(row, query)}
        isLoading={selection.loadingGroupId === row.id}
        onSelect={selection.selectGroup}
      />
    ) : (
      <PlannerProjectCard
        project={row}
        showsPlace={showsPlace}
        isSelected={selectedIds.has(row.id)}
        onSelect={() => select([row], !selectedIds.has(row.id))}
        onAssign={() => setAssigning([row])}
        onOpen={() => navigation.navigate('ProjectDetail', { projectId: row.id })}
      />
    );

  return (
    <>
      <RecordList
        {...list}
        grid={false}
        query={query}
        items={rows}
        getItemType={rowType}
        renderCard={renderCard}
      />
      {selected.length > 0 && (
        <ActionRow>
          <IconButton icon="close" label={t('projects.clearSelection')} onPress={selection.clear} />
          <Text variant="strong" role="status" style={styles.selection}>
            {t('projects.selected', { count: selected.length })}
          </Text>
          <Button
            icon="account-arrow-right"
            label={t('assign.selected')}
            onPress={() => setAssigning(selected)}
          />
        </ActionRow>
      )}
      {assigning && (
        <AssignDialog
          projects={assigning}
          onAssigned={() => select(assigning, false)}
          onClose={() => setAssigning(null)}
        />
      )}
    </>
  );
}
