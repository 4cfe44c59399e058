import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/atoms/Text';
import { QueryState } from '../../../components/molecules/QueryState';
import { TabletWarning } from '../../../components/molecules/TabletWarning';
import { useAllRecords } from '../../../hooks/office/useRecords';
import { isAssignable, tabletsOf } from '../../../utils/projectGroups';

/** What a technician holds, for an admin who is about to deactivate them or change their role. */
export function TechnicianWarning({ user }) {
  const { t } = useTranslation('office');
  const { id, name, lastSyncAt, waiting, openProjectCount: count } = user;
  const query = useAllRecords('projects', { technicianId: id });
  return (
    <QueryState query={query}>
      {(projects) => (
        <>
          <TabletWarning
            tablets={[
              { ...tabletsOf(projects.filter(isAssignable))[0], name, lastSyncAt, waiting },
            ]}
          />
          {count > 0 && <Text>{t('users.projectsLeft', { count })}</Text>}
          <Text muted>{t('users.unsentWork')}</Text>
        </>
      )}
    </QueryState>
  );
}
