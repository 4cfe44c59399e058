import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { formatDateTime } from '../../utils/format';
import { formatCaptureTime } from '../../utils/photoTime';
import { Text } from '../atoms/Text';

export function PhotoProvenance({ photo }) {
  const { t } = useTranslation('entry');
  const lines = [
    photo.source && t(photo.source === 'library' ? 'photo.fromLibrary' : 'photo.camera'),
    photo.addedByName && t('photo.addedBy', { name: photo.addedByName }),
    photo.receivedAt
      ? t('photo.received', { time: formatDateTime(photo.receivedAt) })
      : t('photo.notReceived'),
  ];
  return (
    <View>
      <Text>{t('photo.taken', { time: formatCaptureTime(photo) })}</Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="note" muted>
          {line}
        </Text>
      ))}
      <Text variant="note" muted selectable numberOfLines={1} style={styles.hash}>
        {t('photo.sha256', { hash: photo.sha256 })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ hash: { marginTop: space.xs, fontSize: 12 } });
