import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { QueryState } from '../../../components/molecules/QueryState';
import { Section } from '../../../components/molecules/Section';
import { HistoryStep } from '../../../components/organisms/HistoryStep';
import { useIsOnline, useRepositories } from '../../../context/AccountContext';
import { useEntryHistory } from '../../../hooks/logbook/useEntryHistory';

function Steps({ entry }) {
  const { t } = useTranslation('portal');
  const { files } = useRepositories();
  const query = useEntryHistory(entry.id);
  return (
    <>
      <QueryState query={query}>
        {(changes) => (
          <View>
            {changes.map((change, index) => (
              <HistoryStep
                key={change.id}
                change={change}
                label={entry.label}
                openFile={files.open}
                isLast={index === changes.length - 1}
              />
            ))}
          </View>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          mode="outlined"
          label={t('history.more')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Only the server keeps the history, so a tablet shows it when there is a signal. */
export function EntryHistory({ entry }) {
  const { t } = useTranslation('portal');
  const isOnline = useIsOnline();
  const obstacle = entry.acknowledged === false ? 'unsent' : !isOnline && 'offline';
  return (
    <Section title={t('history.title')} icon="history">
      {obstacle ? <Text muted>{t(`history.${obstacle}`)}</Text> : <Steps entry={entry} />}
    </Section>
  );
}
