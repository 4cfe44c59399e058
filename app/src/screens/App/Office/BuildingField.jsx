import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { useFormField } from '../../../components/molecules/Form';
import { OutlinedField, outlinedInputStyle } from '../../../components/molecules/OutlinedField';
import { useRecord } from '../../../hooks/office/useRecords';
import { BuildingChoice } from './BuildingChoice';

const labelOf = ({ name, city, organisationName }) => `${name}, ${city} (${organisationName})`;

/** `building` is the record's own. One that the form starts with only by its id is looked up. */
export function BuildingField({ building, disabled, hint }) {
  const { t } = useTranslation('office');
  const { value, error, onChange } = useFormField('buildingId');
  const [chosen, setChosen] = useState(building);
  const [isChoosing, setChoosing] = useState(false);
  const lookedUp = useRecord('buildings', value, { enabled: Boolean(value) && !chosen }).data;
  const shown = chosen ?? lookedUp;
  const label = t('buildings.one');
  const words = shown ? labelOf(shown) : t(value ? 'loading' : 'choose');

  function choose(next) {
    setChosen(next);
    setChoosing(false);
    onChange(next.id);
  }

  return (
    <OutlinedField label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${words}`}
        disabled={disabled}
        style={styles.field}
        onPress={() => setChoosing(true)}
      >
        <Text muted={disabled || !shown} numberOfLines={1} style={styles.words}>
          {words}
        </Text>
        {!disabled && <Icon name="magnify" />}
      </Touchable>
      {isChoosing && (
        <BuildingChoice buildingId={value} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </OutlinedField>
  );
}

const styles = StyleSheet.create({
  field: { ...outlinedInputStyle, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
