import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/molecules/QueryState';
import { useRecord } from '../../../hooks/office/useRecords';
import { RecordTabs } from '../../../navigation/RecordTabs';
import { Screen } from '../../../navigation/Screen';
import { DocumentsTab } from '../Buildings/DocumentsTab';
import { MaintenanceTab } from '../Buildings/MaintenanceTab';
import { LogbookList } from '../Logbook/LogbookList';

const TABS = [
  ['MaintenanceTab', 'screen.maintenance', MaintenanceTab],
  ['LogbookTab', 'screen.logbook', LogbookList],
  ['DocumentsTab', 'screen.documents', DocumentsTab],
];

export default function ClientBuildingScreen({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useRecord('buildings', buildingId);
  const building = query.data;
  const tabs = TABS.map(([name, title, Tab]) => ({
    name,
    title: t(title),
    render: () => <Tab buildingId={buildingId} />,
  }));
  return (
    <Screen
      title={building?.name ?? t('project.building')}
      subtitle={building && `${building.street}, ${building.city}`}
    >
      <QueryState query={query}>{() => <RecordTabs tabs={tabs} />}</QueryState>
    </Screen>
  );
}
