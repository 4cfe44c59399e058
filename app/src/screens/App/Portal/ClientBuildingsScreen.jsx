import { useTranslation } from 'react-i18next';
import { BuildingStatusCard } from '../../../components/organisms/BuildingStatusCard';
import { CardList } from '../../../components/organisms/CardList';
import { useRecords } from '../../../hooks/office/useRecords';
import { Screen } from '../../../navigation/Screen';

export default function ClientBuildingsScreen({ navigation }) {
  const { t } = useTranslation('portal');
  const query = useRecords('buildings');
  return (
    <Screen title={t('screen.buildings')} subtitle={query.data?.[0]?.organisationName}>
      <CardList
        grid
        query={query}
        empty={{
          icon: 'office-building',
          title: t('dashboard.empty'),
          message: t('dashboard.emptyHint'),
        }}
        renderCard={(building) => (
          <BuildingStatusCard
            building={building}
            onPress={() => navigation.navigate('BuildingDetail', { buildingId: building.id })}
          />
        )}
      />
    </Screen>
  );
}
