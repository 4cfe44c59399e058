import { organisationSchema } from '@bmf/rules/officeSchemas';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../../components/molecules/Form';
import { RecordFormScreen } from '../Office/RecordFormScreen';

export default function OrganisationFormScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  return (
    <RecordFormScreen
      kind="organisations"
      id={route.params?.organisationId}
      icon="domain"
      schema={organisationSchema}
      deletion={() => ({})}
      onCreated={({ id }) => navigation.replace('Buildings', { organisationId: id })}
    >
      {({ id }) => (
        <>
          <FormText name="name" label={t('form.name')} autoFocus={!id} />
          <FormText
            name="contactLabel"
            label={t('organisations.contact')}
            hint={t('organisations.contactHint')}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
