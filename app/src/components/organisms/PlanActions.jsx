import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, shadow, sizes, space } from '../../themes/theme';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';

// Add pin lies where Save was, so the second touch of a double tap must not find it there yet.
const APPEAR_MS = 400;

/** The technician's buttons over the foot of the plan. Without `onAddPin` there is no Add pin. */
export function PlanActions({ hint, draftCount, onOpenDraft, onAddPin }) {
  const { t } = useTranslation('plan');
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), APPEAR_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;
  return (
    <View style={styles.row}>
      {Boolean(hint) && <Text style={styles.hint}>{hint}</Text>}
      {draftCount > 0 && (
        <Button
          tone="accent"
          icon="pencil"
          label={t('drafts', { count: draftCount })}
          onPress={onOpenDraft}
          style={shadow}
        />
      )}
      {onAddPin && (
        <Button icon="map-marker-plus" label={t('addPin')} onPress={onAddPin} style={shadow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: colours.surface,
    pointerEvents: 'none',
  },
});
