import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/office/useRecords';
import { ProjectList } from '../Projects/ProjectList';

export function ProjectsTab({ buildingId }) {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  return (
    <ProjectList
      query={useRecords('projects', { buildingId, order: 'plannedDate' })}
      order="plannedDate"
      hint={t('projects.hint')}
      add={{
        label: t('projects.add'),
        onPress: () => navigation.navigate('ProjectForm', { buildingId }),
      }}
      empty={{
        icon: 'clipboard-text-outline',
        title: t('projects.noneInBuilding'),
        message: t('projects.noneHint'),
      }}
    />
  );
}
