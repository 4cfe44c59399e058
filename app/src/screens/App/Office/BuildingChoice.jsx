import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { Dialog } from '../../../components/molecules/Dialog';
import { PausedSearchField } from '../../../components/molecules/PausedSearchField';
import { CardList } from '../../../components/organisms/CardList';
import { useRecords } from '../../../hooks/office/useRecords';
import { joinFacts } from '../../../utils/entrySummary';

/** The firm's buildings, to search and choose from. There can be thousands, so they come in pages. */
export function BuildingChoice({ buildingId, onChoose, onClose }) {
  const { t } = useTranslation('office');
  const [search, setSearch] = useState('');
  const query = useRecords('buildings', { search }, { placeholderData: keepPreviousData });
  const noMatch = { icon: 'magnify-close', title: t('buildings.noMatch') };
  const none = {
    icon: 'office-building',
    title: t('buildings.none'),
    message: t('buildings.addFirst'),
  };
  return (
    <Dialog title={t('buildings.choose')} scrolls={false} onClose={onClose} tall>
      <CardList
        query={query}
        header={
          <PausedSearchField
            autoFocus
            label={t('buildings.search')}
            value={search}
            onChange={setSearch}
          />
        }
        empty={search ? noMatch : none}
        renderCard={(building) => (
          <ChoiceRow
            testID="building-row"
            title={building.name}
            note={joinFacts(`${building.street}, ${building.city}`, building.organisationName)}
            isCurrent={building.id === buildingId}
            onPress={() => onChoose(building)}
          />
        )}
      />
    </Dialog>
  );
}
