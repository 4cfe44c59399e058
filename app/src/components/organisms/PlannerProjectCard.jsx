import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { projectCardStyles as styles } from '../../styles/projectsStyles';
import { colours, sizes, statusLooks } from '../../themes/theme';
import { isAssignable } from '../../utils/projectGroups';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Pill, StatusPill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { Tick } from '../atoms/Tick';
import { Touchable } from '../atoms/Touchable';
import { ArrivalMark, PlannedDate, ProjectProgress } from '../molecules/ProjectMarks';
import { StatusCard } from '../molecules/StatusCard';

function TechnicianCell({ project, assign }) {
  const { t } = useTranslation('office');
  const name = (
    <View style={styles.technicianText}>
      <Text numberOfLines={1} muted={!project.technicianName}>
        {project.technicianName ?? t('projects.nobody')}
      </Text>
      <ArrivalMark project={project} />
    </View>
  );
  if (!assign) return <View style={styles.technician}>{name}</View>;
  return (
    <Touchable style={[styles.technician, styles.assignable]} onPress={assign.onPress}>
      {name}
      <View role="img" aria-label={assign.label}>
        <Icon name={assign.icon} color={colours.primary} />
      </View>
    </Touchable>
  );
}

/** A project in the office's lists. A wide window has columns for its progress and technician. */
export function PlannerProjectCard({
  project,
  showsPlace,
  isSelected,
  onSelect,
  onAssign,
  onOpen,
}) {
  const { t } = useTranslation('office');
  const { width } = useWindowDimensions();
  const { title, status, building, technicianName } = project;
  const place = showsPlace && `${building.name}, ${building.city} · ${building.organisationName}`;
  const assign = isAssignable(project) && {
    label: `${t(technicianName ? 'assign.reassign' : 'assign.assign')}: ${title}`,
    icon: technicianName ? 'account-switch' : 'account-plus',
    onPress: onAssign,
  };
  const card = {
    testID: 'project-card',
    tone: statusLooks[status].tone,
    title,
    pill: <StatusPill status={status} />,
    date: <PlannedDate project={project} />,
    onPress: onOpen,
    leading: assign ? (
      <Tick label={t('projects.select', { title })} checked={isSelected} onPress={onSelect} />
    ) : (
      <View style={styles.noTick} />
    ),
  };

  if (width >= sizes.wide) {
    const marks = (
      <Text variant="note" muted numberOfLines={1} style={styles.place}>
        {place}
      </Text>
    );
    const columns = (
      <>
        <ProjectProgress project={project} style={styles.progressColumn} />
        <TechnicianCell project={project} assign={assign} />
      </>
    );
    return <StatusCard {...card} marks={marks} trailing={columns} />;
  }

  const button = assign ? <IconButton {...assign} /> : <View style={styles.noTick} />;
  return (
    <StatusCard
      {...card}
      lines={[place]}
      marks={<ArrivalMark project={project} />}
      trailing={width > sizes.formWidth && button}
    >
      <View style={styles.facts}>
        {Boolean(technicianName) && (
          <Pill quiet tone="info" icon="account" label={technicianName} />
        )}
        {project.entryCount > 0 && (
          <ProjectProgress project={project} style={styles.progressLine} />
        )}
      </View>
    </StatusCard>
  );
}
