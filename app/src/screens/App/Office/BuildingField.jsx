import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/molecules/Form';
import { RecordSelect } from '../../../components/molecules/RecordSelect';
import { useAllRecords } from '../../../hooks/office/useRecords';

const labelOf = ({ name, city, organisationName }) => `${name}, ${city} (${organisationName})`;

export function BuildingField(props) {
  const { t } = useTranslation('office');
  return (
    <FormField
      as={RecordSelect}
      name="buildingId"
      label={t('buildings.one')}
      query={useAllRecords('buildings')}
      labelOf={labelOf}
      whenNone={t('buildings.addFirst')}
      {...props}
    />
  );
}
