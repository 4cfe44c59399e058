import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/atoms/IconButton';
import { StatusCard } from '../../../components/molecules/StatusCard';
import { RecordList } from '../../../components/organisms/RecordList';
import { useRecords } from '../../../hooks/office/useRecords';
import { Screen } from '../../../navigation/Screen';

export default function OrganisationsScreen({ navigation }) {
  const { t } = useTranslation('office');
  const query = useRecords('organisations');
  const renderCard = ({ id: organisationId, name, contactLabel }) => (
    <StatusCard
      testID="organisation-card"
      title={name}
      lines={[contactLabel ?? t('organisations.noContact')]}
      onPress={() => navigation.navigate('Buildings', { organisationId })}
      trailing={
        <IconButton
          icon="pencil"
          label={`${t('edit')}: ${name}`}
          onPress={() => navigation.navigate('OrganisationForm', { organisationId })}
        />
      }
    />
  );
  return (
    <Screen title={t('screen.organisations')}>
      <RecordList
        query={query}
        hint={t('organisations.hint')}
        add={{
          label: t('organisations.add'),
          onPress: () => navigation.navigate('OrganisationForm'),
        }}
        empty={{
          icon: 'domain',
          title: t('organisations.none'),
          message: t('organisations.noneHint'),
        }}
        renderCard={renderCard}
      />
    </Screen>
  );
}
