import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/molecules/Form';
import { RecordSelect } from '../../../components/molecules/RecordSelect';
import { useAllRecords } from '../../../hooks/office/useRecords';

const labelOf = ({ name, city, organisationName }) => `${name}, ${city} (${organisationName})`;

/** `building` is the record's own, which shows before the list of all of them has loaded. */
export function BuildingField({ building, ...props }) {
  const { t } = useTranslation('office');
  const present = useMemo(
    () => building && { value: building.id, label: labelOf(building) },
    [building],
  );
  return (
    <FormField
      as={RecordSelect}
      name="buildingId"
      label={t('buildings.one')}
      query={useAllRecords('buildings', undefined, { enabled: !props.disabled })}
      present={present}
      labelOf={labelOf}
      whenNone={t('buildings.addFirst')}
      {...props}
    />
  );
}
