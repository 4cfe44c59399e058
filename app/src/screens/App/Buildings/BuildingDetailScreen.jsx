import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/molecules/QueryState';
import { HeaderButton } from '../../../components/organisms/Header';
import { useRecord } from '../../../hooks/office/useRecords';
import { RecordTabs } from '../../../navigation/RecordTabs';
import { Screen } from '../../../navigation/Screen';
import { DocumentsTab } from './DocumentsTab';
import { FloorPlansTab } from './FloorPlansTab';
import { MaintenanceTab } from './MaintenanceTab';
import { ProjectsTab } from './ProjectsTab';

const TABS = [
  { name: 'FloorPlansTab', title: 'screen.floorPlans', Tab: FloorPlansTab },
  { name: 'MaintenanceTab', title: 'screen.maintenance', Tab: MaintenanceTab },
  { name: 'DocumentsTab', title: 'screen.documents', Tab: DocumentsTab },
  { name: 'ProjectsTab', title: 'screen.projects', Tab: ProjectsTab },
];

const addressOf = ({ street, postcode, city, organisationName }) =>
  `${street}, ${postcode} ${city} · ${organisationName}`;

export default function BuildingDetailScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const { buildingId } = route.params;
  const query = useRecord('buildings', buildingId);
  const building = query.data;
  const tabs = TABS.map(({ name, title, Tab }) => ({
    name,
    title: t(title),
    render: () => <Tab buildingId={buildingId} />,
  }));
  const edit = building && (
    <HeaderButton
      icon="pencil"
      label={t('buildings.edit')}
      onPress={() => navigation.navigate('BuildingForm', { buildingId })}
    />
  );
  return (
    <Screen
      title={building?.name ?? t('buildings.one')}
      subtitle={building && addressOf(building)}
      actions={edit}
    >
      <QueryState query={query}>{() => <RecordTabs tabs={tabs} />}</QueryState>
    </Screen>
  );
}
