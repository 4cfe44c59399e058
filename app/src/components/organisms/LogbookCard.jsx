import { SLOTS } from '@bmf/rules/vocabulary';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, space, statusLooks } from '../../themes/theme';
import { entrySummary, joinFacts } from '../../utils/entrySummary';
import { formatDateTime } from '../../utils/format';
import { StatusPill } from '../atoms/Pill';
import { EntryMarks } from '../molecules/EntryMarks';
import { PhotoThumbnail } from '../molecules/PhotoThumbnail';
import { StatusCard } from '../molecules/StatusCard';

export const LogbookCard = memo(function LogbookCard(props) {
  const { entry, floorLabel, projectTitle, openFile, onOpen } = props;
  const { t } = useTranslation('entry');
  const isNarrow = useWindowDimensions().width < sizes.formWidth;
  return (
    <StatusCard
      testID="logbook-card"
      tone={statusLooks[entry.status].tone}
      title={entry.label}
      pill={<StatusPill status={entry.status} />}
      lines={[entrySummary(entry), joinFacts(floorLabel, entry.createdByName), projectTitle]}
      marks={<EntryMarks entry={entry} />}
      date={formatDateTime(entry.createdAt)}
      media={
        <View style={[styles.photos, !isNarrow && styles.sideBySide]}>
          {SLOTS.map((slot) => (
            <PhotoThumbnail
              key={slot}
              photo={entry[`${slot}Photo`]}
              uploading={entry.photosUploading?.includes(slot)}
              alt={t('photo.name', { slot: t(`slot.${slot}`) })}
              openFile={openFile}
              size={isNarrow ? 56 : 96}
            />
          ))}
        </View>
      }
      onPress={() => onOpen(entry.id)}
    />
  );
});

const styles = StyleSheet.create({
  photos: { gap: space.xs, alignSelf: 'center', marginLeft: -space.xs },
  sideBySide: { flexDirection: 'row' },
});
