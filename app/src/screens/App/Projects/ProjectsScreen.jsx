import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { ProjectFilters } from '../../../components/organisms/ProjectFilters';
import { useHandIn } from '../../../hooks/heldWork/useHandIn';
import { useProjectFilters } from '../../../hooks/office/useProjectFilters';
import { useAllRecords, useRecords } from '../../../hooks/office/useRecords';
import { Screen } from '../../../navigation/Screen';
import { HandInNotice } from '../HeldWork/HandInNotice';
import { ProjectList } from './ProjectList';

export default function ProjectsScreen({ navigation }) {
  const { t } = useTranslation('office');
  const { isFiltered, clear, ...controls } = useProjectFilters();
  const { filters } = controls;
  const query = useRecords('projects', filters, { placeholderData: keepPreviousData });
  const technicians = useAllRecords('users', { role: 'technician' });
  const handingIn = useHandIn();
  const add = { label: t('projects.add'), onPress: () => navigation.navigate('ProjectForm') };

  const noMatch = {
    icon: 'magnify-close',
    title: t('projects.noMatch'),
    children: <Button mode="outlined" label={t('projects.clearFilters')} onPress={clear} />,
  };
  const none = {
    icon: 'clipboard-text-outline',
    title: t('projects.none'),
    message: t('projects.noneAtAllHint'),
  };
  return (
    <Screen title={t('screen.projects')}>
      <ProjectList
        showsPlace
        query={query}
        order={filters.order}
        header={
          <>
            <HandInNotice {...handingIn} />
            <ProjectFilters {...controls} technicians={technicians} add={add} />
          </>
        }
        empty={isFiltered ? noMatch : none}
      />
    </Screen>
  );
}
