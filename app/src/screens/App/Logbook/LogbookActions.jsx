import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { Dialog } from '../../../components/molecules/Dialog';
import { Progress } from '../../../components/molecules/Progress';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { ProjectChoice } from '../../../components/organisms/ProjectChoice';
import { useIsOnline } from '../../../context/AccountContext';
import { useUser } from '../../../context/SessionContext';
import { useExport } from '../../../hooks/logbook/useExport';
import { logbookStyles as styles } from '../../../styles/logbookStyles';
import { sizes } from '../../../themes/theme';
import { formatBytes } from '../../../utils/format';

function ExportProgress({ job: { kind, loaded, progress, cancel } }) {
  const { t } = useTranslation('portal');
  return (
    <ActionRow>
      <Progress
        label={t(`export.working.${kind}`)}
        value={progress}
        detail={loaded ? formatBytes(loaded) : ''}
        style={styles.progress}
      />
      <Button mode="outlined" label={t('cancel')} disabled={!cancel} onPress={cancel} />
    </ActionRow>
  );
}

/** The plan and the exports. Each is of one project, so among several `projects` it asks which. */
export function LogbookActions({ projects, hasPlans, filters, isFiltered }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const isPlanner = useUser().role === 'planner';
  const isOnline = useIsOnline();
  const isNarrow = useWindowDimensions().width < sizes.formWidth;
  const { job, save, file } = useExport(filters);
  const { confirm, confirmation } = useConfirm();
  const [isMenuOpen, setMenuOpen] = useState(false);
  // `{ act(project) }`, while it waits to be told which.
  const [asking, setAsking] = useState(null);

  const forProject = (act) => () => {
    setMenuOpen(false);
    if (projects.length === 1) act(projects[0]);
    else setAsking({ act });
  };

  function actOn(project) {
    setAsking(null);
    asking.act(project);
  }

  const openPlan = ({ id }) =>
    navigation.navigate('FloorPlan', { projectId: id, floorPlanId: filters.floorPlanId });

  async function askToFile(project) {
    const message = t('export.fileMessage', { project: project.title });
    const isSure = await confirm({
      title: t('export.fileTitle'),
      message: isFiltered ? `${message} ${t('export.fileFiltered')}` : message,
      label: t('export.fileConfirm'),
    });
    if (isSure) await file(project);
  }

  const exports = [
    isPlanner && ['file', 'folder-arrow-up-outline', askToFile],
    ['csv', 'table-large', (project) => save('csv', project)],
    ['report', 'file-pdf-box', (project) => save('report', project), 'contained'],
  ]
    .filter(Boolean)
    .map(([kind, icon, act, mode = 'outlined']) => ({
      label: t(`export.${kind}`),
      icon,
      mode,
      disabled: !isOnline,
      onPress: forProject(act),
    }));

  if (job) return <ExportProgress job={job} />;
  return (
    <ActionRow>
      <Button
        mode="outlined"
        icon="floor-plan"
        label={t('logbook.floorPlan')}
        disabled={!hasPlans}
        onPress={forProject(openPlan)}
        style={styles.leftAction}
      />
      {isNarrow ? (
        <Button
          icon="export-variant"
          label={t('export.open')}
          disabled={!isOnline}
          onPress={() => setMenuOpen(true)}
        />
      ) : (
        exports.map((button) => <Button key={button.label} {...button} />)
      )}
      {isMenuOpen && (
        <Dialog title={t('export.open')} onClose={() => setMenuOpen(false)}>
          {[...exports].reverse().map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </Dialog>
      )}
      {asking && (
        <ProjectChoice projects={projects} onChoose={actOn} onClose={() => setAsking(null)} />
      )}
      {confirmation}
    </ActionRow>
  );
}
