import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { CardList } from '../../../components/organisms/CardList';
import { Header, HeaderButton } from '../../../components/organisms/Header';
import { QueueItemCard } from '../../../components/organisms/QueueItemCard';
import { useIsOnline, useRepositories } from '../../../context/AccountContext';
import { useQueue } from '../../../hooks/sync/useQueue';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { syncStatusStyles as styles } from '../../../styles/syncStatusStyles';
import { formatBytes, formatDateTime } from '../../../utils/format';
import { TabletNotices } from './TabletNotices';

function Summary({ retryAll }) {
  const { t } = useTranslation('work');
  const { waiting, bytesLeft, lastSyncAt } = useSyncStatus();
  const pending = t('pending', { count: waiting });
  const amount =
    bytesLeft > 0 ? t('sheet.left', { pending, size: formatBytes(bytesLeft) }) : pending;
  return (
    <View style={styles.summary}>
      <View style={styles.summaryText}>
        <Text variant="title">{waiting > 0 ? amount : t('synced')}</Text>
        <Text muted>{t('sheet.lastSync', { time: formatDateTime(lastSyncAt) ?? t('never') })}</Text>
      </View>
      <Button
        icon="sync"
        label={t(waiting > 0 ? 'sheet.retryAll' : 'sheet.syncNow')}
        onPress={() => retryAll.run()}
      />
    </View>
  );
}

function LiveQueueItem({ item, ...props }) {
  const progress = useSyncStatus((status) => status.progress[item.id]);
  return (
    <QueueItemCard
      item={item}
      progress={progress}
      isOnline={useIsOnline()}
      openFile={useRepositories().files.open}
      {...props}
    />
  );
}

export default function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation('work');
  const { query, retry, retryAll, discard } = useQueue();
  const { confirm, confirmation } = useConfirm();
  const close = () => navigation.goBack();
  const failedFirst =
    query.data && [...query.data].sort((a, b) => Number(b.failed) - Number(a.failed));

  async function askToDiscard({ id, isNewEntry }, item) {
    const question = {
      title: t('sheet.discardTitle'),
      message: t(isNewEntry ? 'sheet.discardEntryMessage' : 'sheet.discardMessage', { item }),
    };
    if (await confirm({ ...question, label: t('discard'), icon: 'delete', tone: 'danger' }))
      await discard(id);
  }

  return (
    <View style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={close} />
      <View role="dialog" aria-modal aria-label={t('screen.syncStatus')} style={styles.sheet}>
        <Header title={t('screen.syncStatus')}>
          <HeaderButton icon="close" label={t('close')} onPress={close} />
        </Header>
        <CardList
          query={query}
          items={failedFirst}
          header={
            <>
              <Summary retryAll={retryAll} />
              <TabletNotices />
            </>
          }
          empty={{ icon: 'cloud-check', title: t('sheet.empty'), message: t('sheet.emptyHint') }}
          renderCard={(item) => (
            <LiveQueueItem
              item={item}
              onRetry={() => retry(item.id)}
              onOpen={() =>
                navigation.popTo('FloorPlan', { projectId: item.projectId, entryId: item.entryId })
              }
              onDiscard={(title) => askToDiscard(item, title)}
            />
          )}
        />
      </View>
      {confirmation}
    </View>
  );
}
