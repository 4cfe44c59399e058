import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/atoms/Pill';
import { QueryState } from '../../../components/molecules/QueryState';
import { StatusCard } from '../../../components/molecules/StatusCard';
import { HeaderButton } from '../../../components/organisms/Header';
import { RecordList } from '../../../components/organisms/RecordList';
import { useRecord, useRecords } from '../../../hooks/office/useRecords';
import { Screen } from '../../../navigation/Screen';
import { statusLooks } from '../../../themes/theme';

function BuildingRow({ building, onPress }) {
  const { t } = useTranslation('office');
  const { maintenance, flaggedCount, projectCount } = building;
  const counts = [
    { key: 'overdue', count: maintenance.overdue, ...statusLooks.overdue },
    { key: 'dueSoon', count: maintenance.dueSoon, ...statusLooks.due_soon },
    { key: 'ok', count: maintenance.ok, ...statusLooks.ok },
  ].filter(({ count }) => count > 0);
  const flags = t('buildings.flagged', { count: flaggedCount });
  return (
    <StatusCard
      testID="building-card"
      tone={counts[0]?.tone}
      title={building.name}
      lines={[`${building.street}, ${building.postcode} ${building.city}`]}
      pill={flaggedCount > 0 && <Pill tone="accent" icon="flag" label={flags} />}
      marks={counts.map(({ key, count, ...look }) => (
        <Pill key={key} quiet label={t(`buildings.${key}`, { count })} {...look} />
      ))}
      date={t('buildings.projects', { count: projectCount })}
      onPress={onPress}
    />
  );
}

export default function BuildingsScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const { organisationId } = route.params;
  const organisation = useRecord('organisations', organisationId);
  const buildings = useRecords('buildings', { organisationId });
  const opener = (screen) => () => navigation.navigate(screen, { organisationId });
  const edit = organisation.data && (
    <HeaderButton
      icon="pencil"
      label={t('organisations.edit')}
      onPress={opener('OrganisationForm')}
    />
  );
  return (
    <Screen title={t('screen.buildings')} subtitle={organisation.data?.name} actions={edit}>
      <QueryState query={organisation}>
        {() => (
          <RecordList
            query={buildings}
            hint={t('buildings.hint')}
            add={{ label: t('buildings.add'), onPress: opener('BuildingForm') }}
            empty={{
              icon: 'office-building',
              title: t('buildings.none'),
              message: t('buildings.noneHint'),
            }}
            renderCard={(building) => (
              <BuildingRow
                building={building}
                onPress={() => navigation.navigate('BuildingDetail', { buildingId: building.id })}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
