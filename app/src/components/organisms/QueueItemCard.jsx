import { thumbnailPath } from '@bmf/rules/entryStatus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { syncStatusStyles as styles } from '../../styles/syncStatusStyles';
import { formatBytes, formatTime } from '../../utils/format';
import { Button } from '../atoms/Button';
import { Icon } from '../atoms/Icon';
import { Pill } from '../atoms/Pill';
import { ProgressBar } from '../atoms/ProgressBar';
import { StoredImage } from '../atoms/StoredImage';
import { Text } from '../atoms/Text';
import { StatusCard } from '../molecules/StatusCard';

const KIND_ICONS = {
  entry: 'map-marker',
  delete: 'delete',
  removeAfter: 'image-remove',
  marks: 'draw',
  start: 'play',
  complete: 'check-all',
};

const STATE_LOOKS = {
  waiting: { tone: 'neutral', icon: 'clock-outline' },
  sending: { tone: 'info', icon: 'cloud-upload' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

/** `progress` is set while the item is on its way. */
export function QueueItemCard({ item, progress, isOnline, openFile, onRetry, onOpen, onDiscard }) {
  const { t } = useTranslation('work');
  const isPhoto = item.kind === 'photo';
  const state = progress !== undefined ? 'sending' : item.failed ? 'failed' : 'waiting';
  const title = [item.label, t(`sheet.kind.${isPhoto ? item.slot : item.kind}`)]
    .filter(Boolean)
    .join(' · ');
  const hasTrouble = state !== 'sending' && (item.failed || item.attempts > 0);

  function nextTry() {
    if (item.refused || state === 'sending') return null;
    if (!isOnline) return t('sheet.waitingForSignal');
    return hasTrouble && t('sheet.nextTry', { time: formatTime(item.nextTryAt) });
  }

  return (
    <StatusCard
      testID="queue-item"
      tone={STATE_LOOKS[state].tone}
      title={title}
      lines={[
        [item.projectTitle, isPhoto && formatBytes(item.bytes)].filter(Boolean).join(' · '),
        nextTry(),
      ]}
      pill={<Pill label={t(`sheet.${state}`)} {...STATE_LOOKS[state]} />}
      media={
        isPhoto ? (
          <StoredImage
            url={thumbnailPath(item.photoId)}
            openFile={openFile}
            style={styles.thumbnail}
          />
        ) : (
          <View style={styles.thumbnail}>
            <Icon name={KIND_ICONS[item.kind]} size={32} />
          </View>
        )
      }
    >
      {state === 'sending' && (
        <ProgressBar value={progress} label={title} style={styles.progress} />
      )}
      {hasTrouble && (
        <>
          <Text tone="danger">{item.reason}</Text>
          <View style={styles.itemActions}>
            <Button mode="outlined" icon="refresh" label={t('retry')} onPress={onRetry} />
            {item.refused && item.entryId && (
              <Button mode="outlined" icon="pencil" label={t('sheet.open')} onPress={onOpen} />
            )}
            {item.failed && (
              <Button
                mode="text"
                tone="danger"
                icon="delete"
                label={t('discard')}
                onPress={() => onDiscard(title)}
              />
            )}
          </View>
        </>
      )}
    </StatusCard>
  );
}
