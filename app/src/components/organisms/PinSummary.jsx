import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { formatDateTime } from '../../utils/format';
import { Button } from '../atoms/Button';
import { IconButton } from '../atoms/IconButton';
import { StatusPill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { FloatingCard } from '../molecules/FloatingCard';
import { PinWarnings } from '../molecules/PinWarnings';

/** What a tap on a pin shows to the office and the client. `entry` may still be loading. */
export function PinSummary({ pin, entry, onOpen, onClose }) {
  const { t } = useTranslation('plan');
  const lines = entry
    ? [
        [
          t(`entryType.${entry.type}`),
          t(`element.${entry.element}`),
          t('minutes', { minutes: entry.fireRatingMin }),
        ],
        [entry.createdByName, formatDateTime(entry.finishedAt ?? entry.createdAt)],
      ]
    : [[t('loading')], [' ']];
  return (
    <FloatingCard testID="pin-summary">
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="title">{pin.label}</Text>
          <StatusPill status={pin.status} />
        </View>
        {lines.map((facts, index) => (
          <Text key={index} muted={index > 0}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        ))}
        <PinWarnings pin={pin} />
      </View>
      <View style={styles.buttons}>
        <Button
          icon="image-multiple-outline"
          label={t('openEntry')}
          onPress={onOpen}
          style={styles.open}
        />
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 280, gap: 2, paddingHorizontal: space.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: 2 },
  buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  open: { flexGrow: 1 },
});
