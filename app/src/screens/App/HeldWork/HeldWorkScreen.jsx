import { reasonSchema } from '@bmf/rules/entrySchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Chip } from '../../../components/atoms/Chip';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { PromptDialog } from '../../../components/molecules/PromptDialog';
import { CardList } from '../../../components/organisms/CardList';
import { useHandIn } from '../../../hooks/heldWork/useHandIn';
import { useHeldWork } from '../../../hooks/heldWork/useHeldWork';
import { useKeptFiles } from '../../../hooks/heldWork/useKeptFiles';
import { Screen } from '../../../navigation/Screen';
import { heldWorkStyles as styles } from '../../../styles/heldWorkStyles';
import { HandInNotice } from './HandInNotice';
import { HeldEntryCard } from './HeldEntryCard';

function SelectionBar({ count, total, isBusy, onSelectAll, onAccept, onDiscard }) {
  const { t } = useTranslation('portal');
  const hasAll = count === total;
  return (
    <ActionRow>
      <Chip
        role="checkbox"
        label={t('heldWork.selectAll')}
        icon={hasAll ? 'checkbox-marked' : 'checkbox-blank-outline'}
        selected={hasAll}
        onPress={() => onSelectAll(!hasAll)}
        style={styles.select}
      />
      {count > 0 && (
        <>
          <Button
            mode="outlined"
            tone="danger"
            icon="delete"
            label={t('heldWork.discardMany', { count })}
            disabled={isBusy}
            onPress={onDiscard}
          />
          <Button
            icon="check-all"
            label={t('heldWork.acceptMany', { count })}
            loading={isBusy}
            onPress={onAccept}
          />
        </>
      )}
    </ActionRow>
  );
}

export default function HeldWorkScreen() {
  const { t } = useTranslation('portal');
  const { query, accept, discard } = useHeldWork();
  const handingIn = useHandIn();
  const openPlan = useKeptFiles();
  // By an entry's first item, so that later work on a settled entry does not arrive selected.
  const [selection, setSelection] = useState(() => new Set());
  const [discarding, setDiscarding] = useState(null);
  const entries = query.data ?? [];
  const keyOf = (held) => held.items[0].id;
  const selected = entries.filter((held) => selection.has(keyOf(held)));

  function toggle(held) {
    const next = new Set(selection);
    if (!next.delete(keyOf(held))) next.add(keyOf(held));
    setSelection(next);
  }

  return (
    <Screen
      title={t('screen.heldWork')}
      subtitle={entries.length > 0 && t('held', { count: entries.length })}
    >
      <CardList
        grid
        query={query}
        header={handingIn.owners.length > 0 && <HandInNotice {...handingIn} />}
        empty={{
          icon: 'inbox-outline',
          title: t('heldWork.empty'),
          message: t('heldWork.emptyHint'),
        }}
        renderCard={(held) => (
          <HeldEntryCard
            held={held}
            openPlan={openPlan}
            isSelected={selection.has(keyOf(held))}
            isBusy={accept.isPending}
            onToggle={() => toggle(held)}
            onAccept={() => accept.run([held])}
            onDiscard={() => setDiscarding([held])}
          />
        )}
      />
      {entries.length > 0 && (
        <SelectionBar
          count={selected.length}
          total={entries.length}
          isBusy={accept.isPending}
          onSelectAll={(all) => setSelection(new Set(all ? entries.map(keyOf) : []))}
          onAccept={() => accept.run(selected)}
          onDiscard={() => setDiscarding(selected)}
        />
      )}
      {discarding && (
        <PromptDialog
          title={t('heldWork.discardTitle', { count: discarding.length })}
          message={t('heldWork.discardMessage')}
          label={t('review.reason')}
          schema={reasonSchema}
          submit={{ label: t('discard'), icon: 'delete', tone: 'danger' }}
          onSubmit={({ reason }) => discard.submit({ entries: discarding, reason })}
          onClose={() => setDiscarding(null)}
        />
      )}
    </Screen>
  );
}
