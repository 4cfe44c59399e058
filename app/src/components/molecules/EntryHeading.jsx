import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../themes/theme';
import { IconButton } from '../atoms/IconButton';
import { StatusPill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { PinPreview } from './PinPreview';

/** Where an entry is and how far it has come, with its label large enough to copy onto the wall. */
export function EntryHeading({ entry, plan, pin, openFile, onClose }) {
  const { t } = useTranslation('entry');
  return (
    <View style={styles.heading}>
      {plan && (
        <PinPreview
          plan={plan}
          pin={{ ...pin, status: entry?.status ?? 'open' }}
          openFile={openFile}
          style={styles.preview}
        />
      )}
      <View style={styles.names}>
        <Text
          variant="label"
          role="heading"
          aria-level={2}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {entry?.label ?? t('newEntry')}
        </Text>
        <View style={styles.facts}>
          {entry && <StatusPill status={entry.status} />}
          <Text variant="note" muted numberOfLines={1} style={styles.floor}>
            {[plan?.floorLabel, !entry && t('notSavedYet')].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <IconButton icon="close" label={t('closeEntry')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  preview: { width: 88, height: 68 },
  names: { flex: 1 },
  label: { color: colours.primary },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 26 },
  floor: { flexShrink: 1 },
});
