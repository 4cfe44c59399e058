import { SLOTS } from '@bmf/rules/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../themes/theme';
import { formatCaptureTime } from '../../utils/photoTime';
import { ChipRow } from '../molecules/ChipRow';
import { MarkedPhoto } from '../molecules/MarkedPhoto';
import { MarksToggle } from '../molecules/MarksToggle';
import { PhotoStage } from '../molecules/PhotoStage';
import { Zoomable } from '../molecules/Zoomable';

/** The photos of `entry`, full screen, starting with `slot`. Open while it is mounted. */
export function PhotoViewer({ entry, slot: firstSlot, openFile, marksShown = true, onClose }) {
  const { t } = useTranslation('entry');
  const [slot, setSlot] = useState(firstSlot);
  const [showsMarks, setShowsMarks] = useState(marksShown);
  const photo = entry[`${slot}Photo`];
  if (!photo) return null;

  const name = t('photo.name', { slot: t(`slot.${slot}`) });
  const filled = SLOTS.filter((each) => entry[`${each}Photo`]);
  return (
    <PhotoStage
      title={[entry.label, name].filter(Boolean).join(' · ')}
      subtitle={t('photo.taken', { time: formatCaptureTime(photo) })}
      onClose={onClose}
      renderPhoto={(room) => (
        <Zoomable
          // Photos of one size share the zoom, so that the same detail can be compared.
          key={`${photo.widthPx}x${photo.heightPx}`}
          room={room}
          widthPx={photo.widthPx}
          heightPx={photo.heightPx}
        >
          <MarkedPhoto
            photo={photo}
            marks={showsMarks ? photo.marks : []}
            openFile={openFile}
            alt={name}
            style={StyleSheet.absoluteFill}
          />
        </Zoomable>
      )}
    >
      <View style={styles.tools}>
        <ChipRow
          label={t('photo.which')}
          options={filled.map((value) => ({ value, label: t(`slot.${value}`) }))}
          value={slot}
          onChange={setSlot}
        />
        <MarksToggle photos={[photo]} shown={showsMarks} onChange={setShowsMarks} />
      </View>
    </PhotoStage>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
    backgroundColor: colours.surface,
  },
});
