import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { formatDate } from '../../utils/format';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { OutlinedField, outlinedInputStyle } from './OutlinedField';

/** `value` is YYYY-MM-DD, or `''`. */
export function DateField({ label, value, onChange, ...frame }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const pick = (_event, date) => {
    setPicking(false);
    onChange(dayjs(date).format('YYYY-MM-DD'));
  };
  return (
    <OutlinedField label={label} {...frame}>
      <View style={styles.row}>
        <Touchable aria-label={label} style={styles.value} onPress={() => setPicking(!isPicking)}>
          <Text muted={!value}>{value ? formatDate(value) : t('notSet')}</Text>
        </Touchable>
        {Boolean(value) && (
          <IconButton icon="close" label={t('clear', { label })} onPress={() => onChange('')} />
        )}
      </View>
      {isPicking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={dayjs(value || undefined).toDate()}
          onValueChange={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </OutlinedField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { ...outlinedInputStyle, flex: 1, justifyContent: 'center' },
});
