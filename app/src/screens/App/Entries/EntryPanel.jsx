import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { useEntryDraft } from '../../../hooks/entries/useEntryDraft';
import { useLayoutSize } from '../../../hooks/viewport/useLayoutSize';
import { styles } from '../../../styles/entryPanelStyles';
import { errorMessage } from '../../../utils/errors';
import { EntryForm } from './EntryForm';

const TWO_COLUMNS_FROM = 700;

/**
 * The entry form, filling its parent. `pin` is a new entry's place, or where Move pin put it.
 * It may be unmounted at any moment: its draft carries on without it.
 */
export function EntryPanel({ project, entryId, pin, onClose, onMovePin }) {
  const { t } = useTranslation('entry');
  const { draft, error } = useEntryDraft(project.id, entryId);
  const [size, onLayout] = useLayoutSize();

  const { floorPlanId, x, y, planRevision } = pin ?? {};
  useEffect(() => {
    if (floorPlanId) draft?.placePin({ floorPlanId, x, y, planRevision });
  }, [draft, floorPlanId, x, y, planRevision]);

  // Save and Close wait for a photo, and by then another entry's form may have taken this place.
  const panel = useRef(null);
  const closeIfStillOpen = () => panel.current && onClose();

  return (
    <View
      ref={panel}
      testID="entry-form"
      role="region"
      aria-label={t('form')}
      style={styles.panel}
      onLayout={onLayout}
    >
      {draft && (
        <EntryForm
          draft={draft}
          project={project}
          entryId={entryId}
          isWide={size?.width >= TWO_COLUMNS_FROM}
          onClose={closeIfStillOpen}
          onMovePin={onMovePin}
        />
      )}
      {error && (
        <EmptyState icon="database-alert" title={t('problem.load')} message={errorMessage(error)}>
          <Button mode="outlined" label={t('close')} onPress={onClose} />
        </EmptyState>
      )}
    </View>
  );
}
