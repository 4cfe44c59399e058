import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, space } from '../../themes/theme';
import { countPins, listPins } from '../../utils/pinLists';
import { Button } from '../atoms/Button';
import { Icon } from '../atoms/Icon';
import { PinIcon } from '../atoms/PinIcon';
import { ChipRow } from '../molecules/ChipRow';
import { ChoiceRow } from '../molecules/ChoiceRow';
import { Dialog } from '../molecules/Dialog';
import { EmptyState } from '../molecules/EmptyState';
import { PinWarnings } from '../molecules/PinWarnings';
import { SearchField } from '../molecules/SearchField';

// Past this many, zooming in is the quicker way to the right pin.
const MOST_CHOICES = 12;

function PinRow({ pin, floor, onChoose }) {
  const { t } = useTranslation('plan');
  const isSaved = pin.status !== 'unsaved';
  const facts = [
    isSaved ? t(`status.${pin.status}`) : t('notSaved'),
    floor,
    pin.syncState === 'local' && t('notSynced'),
  ];
  return (
    <ChoiceRow
      testID="pin-row"
      leading={<PinIcon pin={pin} />}
      title={pin.label ?? t('newPin')}
      note={facts.filter(Boolean).join(' · ')}
      onPress={() => onChoose(pin.id)}
    >
      <PinWarnings pin={pin} />
    </ChoiceRow>
  );
}

/** For a tap among close pins. */
export function PinChoice({ pins, onChoose, onZoom, onClose }) {
  const { t } = useTranslation('plan');
  const zoom = (
    <Button
      mode="outlined"
      icon="magnify-plus-outline"
      label={t('zoomHere')}
      onPress={() => onZoom(pins[0])}
    />
  );
  return (
    <Dialog title={t('whichPin')} scrolls={false} onClose={onClose} actions={zoom}>
      <ScrollView>
        {pins.slice(0, MOST_CHOICES).map((pin) => (
          <PinRow key={pin.id} pin={pin} onChoose={onChoose} />
        ))}
      </ScrollView>
    </Dialog>
  );
}

/** The pins of every floor, to search and to jump to. It is also how a screen reader reaches them. */
export function PinList({ pins, plans, floorPlanId, firstFilter, isSearching, onChoose, onClose }) {
  const { t } = useTranslation('plan');
  const [filter, setFilter] = useState(firstFilter);
  const [search, setSearch] = useState('');
  const listed = useMemo(
    () => listPins(pins, { filter, search, plans, floorPlanId }),
    [filter, floorPlanId, pins, plans, search],
  );
  const floors = new Map(plans.map((plan) => [plan.id, plan.floorLabel]));
  const filters = ['awaitingAfter', 'unfinished', 'toCheck', 'all']
    .map((value) => ({ value, label: t(`filter.${value}`), count: countPins(pins, value) }))
    .filter(({ value, count }) => value !== 'toCheck' || count > 0);
  const isSearched = search.trim() !== '';

  return (
    <Dialog title={t('pins')} scrolls={false} onClose={onClose} tall>
      <View style={styles.filters}>
        <SearchField
          label={t('searchByLabel')}
          value={search}
          onChange={setSearch}
          autoFocus={isSearching}
          autoCapitalize="characters"
          onSubmitEditing={() => listed.length === 1 && onChoose(listed[0].id)}
        />
        {!isSearched && (
          <ChipRow fill label={t('show')} options={filters} value={filter} onChange={setFilter} />
        )}
      </View>
      <FlashList
        data={listed}
        keyExtractor={(pin) => pin.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <PinRow pin={item} floor={floors.get(item.floorPlanId)} onChoose={onChoose} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={isSearched ? 'magnify-close' : 'map-marker-check-outline'}
            title={isSearched ? t('empty.search', { search: search.trim() }) : t(`empty.${filter}`)}
          />
        }
      />
    </Dialog>
  );
}

export function FloorChoice({ plans, pins, floorPlanId, onChoose, onClose }) {
  const { t } = useTranslation('plan');
  const noteFor = (plan) => {
    const onFloor = pins.filter((pin) => pin.floorPlanId === plan.id);
    if (onFloor.length === 0) return t('noPins');
    const unfinished = countPins(onFloor, 'unfinished');
    return t('project.finishedOfTotal', {
      finishedCount: onFloor.length - unfinished,
      entryCount: onFloor.length,
    });
  };
  return (
    <Dialog title={t('floors')} scrolls={false} onClose={onClose}>
      <ScrollView>
        {plans.map((plan) => (
          <ChoiceRow
            key={plan.id}
            leading={<Icon name="layers-outline" size={28} color={colours.primary} />}
            title={plan.floorLabel}
            note={noteFor(plan)}
            isCurrent={plan.id === floorPlanId}
            onPress={() => onChoose(plan.id)}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
