import { openMarkerCount } from '@bmf/rules/projectStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, statusLooks } from '../../themes/theme';
import { formatDate } from '../../utils/format';
import { Pill, StatusPill } from '../atoms/Pill';
import { ProgressBar } from '../atoms/ProgressBar';
import { ProjectSyncMarks } from '../molecules/ProjectSyncMarks';
import { StatusCard } from '../molecules/StatusCard';

export function MyProjectCard({ project, onPress, ...device }) {
  const { t } = useTranslation('work');
  const { building, download, news, status } = project;
  return (
    <StatusCard
      testID="project-card"
      tone={statusLooks[status].tone}
      title={project.title}
      lines={[`${building.name}, ${building.city}`]}
      pill={<StatusPill status={status} />}
      marks={<ProjectSyncMarks project={project} {...device} />}
      date={formatDate(project.plannedDate)}
      onPress={onPress}
    >
      <View style={styles.facts}>
        <Pill
          quiet
          tone="info"
          icon="map-marker"
          label={t('openMarkers', { count: openMarkerCount(project) })}
        />
        {news && <Pill tone="accent" icon="star" label={t(`news.${news}`)} />}
        {project.refusal && (
          <Pill quiet tone="danger" icon="alert-circle" label={t('completeRefused')} />
        )}
      </View>
      {!download.ready && (
        <ProgressBar
          value={download.done / download.total}
          label={t('downloading', download)}
          style={styles.progress}
        />
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.xs,
  },
  progress: { marginTop: space.sm },
});
