import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/molecules/Form';
import { RecordSelect } from '../../../components/molecules/RecordSelect';
import { useAllRecords } from '../../../hooks/office/useRecords';

export function OrganisationField(props) {
  const { t } = useTranslation('office');
  return (
    <FormField
      as={RecordSelect}
      name="organisationId"
      label={t('organisations.one')}
      query={useAllRecords('organisations')}
      whenNone={t('organisations.addFirst')}
      {...props}
    />
  );
}
