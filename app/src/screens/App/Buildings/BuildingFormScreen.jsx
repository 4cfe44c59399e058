import { buildingSchema } from '@bmf/rules/officeSchemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormText } from '../../../components/molecules/Form';
import { recordFormStyles as styles } from '../../../styles/recordFormStyles';
import { OrganisationField } from '../Office/OrganisationField';
import { RecordFormScreen } from '../Office/RecordFormScreen';

export default function BuildingFormScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const { buildingId, organisationId } = route.params ?? {};
  return (
    <RecordFormScreen
      kind="buildings"
      id={buildingId}
      icon="office-building"
      schema={buildingSchema}
      defaults={{ organisationId }}
      deletion={({ projectCount: count }) => ({
        obstacle: count > 0 && t('buildings.hasProjects', { count }),
      })}
      onCreated={({ id }) => navigation.replace('BuildingDetail', { buildingId: id })}
    >
      {() => (
        <>
          <FormText name="name" label={t('form.name')} autoFocus={!buildingId} />
          <FormText name="street" label={t('buildings.street')} />
          <View style={styles.pair}>
            <FormText
              name="postcode"
              label={t('buildings.postcode')}
              autoCapitalize="characters"
              style={styles.postcode}
            />
            <FormText name="city" label={t('buildings.city')} style={styles.city} />
          </View>
          <OrganisationField hint={t('buildings.organisationHint')} />
        </>
      )}
    </RecordFormScreen>
  );
}
