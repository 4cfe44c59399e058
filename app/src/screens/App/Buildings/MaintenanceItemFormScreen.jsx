import { maintenanceItemSchema } from '@bmf/rules/officeSchemas';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/molecules/DateField';
import { FormField, FormText } from '../../../components/molecules/Form';
import { recordFormStyles as styles } from '../../../styles/recordFormStyles';
import { BuildingField } from '../Office/BuildingField';
import { RecordFormScreen } from '../Office/RecordFormScreen';

export default function MaintenanceItemFormScreen({ route }) {
  const { t } = useTranslation('office');
  const { itemId, buildingId } = route.params ?? {};
  return (
    <RecordFormScreen
      kind="maintenanceItems"
      id={itemId}
      icon="wrench-clock"
      schema={maintenanceItemSchema}
      defaults={{ buildingId, intervalMonths: 12 }}
      deletion={() => ({})}
    >
      {() => (
        <>
          <FormText
            name="name"
            label={t('form.name')}
            hint={t('maintenance.nameHint')}
            autoFocus={!itemId}
          />
          {!itemId && !buildingId && <BuildingField />}
          <FormText name="intervalMonths" label={t('maintenance.interval')} inputMode="numeric" />
          <FormField
            as={DateField}
            name="lastDoneDate"
            label={t('maintenance.lastDone')}
            hint={t('maintenance.lastDoneHint')}
          />
          <FormText
            name="notes"
            label={t('maintenance.notes')}
            hint={t('maintenance.notesHint')}
            multiline
            contentStyle={styles.longText}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
