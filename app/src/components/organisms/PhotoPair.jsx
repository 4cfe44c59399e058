import { afterPredatesBefore } from '@bmf/rules/entryStatus';
import { SLOTS } from '@bmf/rules/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Pill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { MarkedPhoto } from '../molecules/MarkedPhoto';
import { MarksToggle } from '../molecules/MarksToggle';
import { Notice } from '../molecules/Notice';
import { PhotoProvenance } from '../molecules/PhotoProvenance';
import { PhotoViewer } from './PhotoViewer';

const USUAL_SHAPE = 4 / 3;

/** Both frames take the taller photo's shape, within reason, so that their captions line up. */
function frameShape(photos) {
  const shapes = photos.filter(Boolean).map((photo) => photo.widthPx / photo.heightPx);
  return shapes.length > 0 ? Math.min(2, Math.max(1, Math.min(...shapes))) : USUAL_SHAPE;
}

function Side({ slot, photo, isUploading, aspectRatio, showsMarks, openFile, onView }) {
  const { t } = useTranslation('entry');
  const words = { slot: t(`slot.${slot}`) };
  return (
    <View style={styles.side}>
      <Text variant="title">{words.slot}</Text>
      {photo ? (
        <>
          <Touchable
            aria-label={t('photo.view', words)}
            onPress={onView}
            style={[styles.frame, { aspectRatio }]}
          >
            <MarkedPhoto
              photo={photo}
              marks={showsMarks ? photo.marks : []}
              openFile={openFile}
              alt={t('photo.name', words)}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.expand}>
              <Icon name="arrow-expand" size={20} color={colours.onPrimary} />
            </View>
          </Touchable>
          {isUploading && (
            <Pill
              quiet
              tone="warning"
              icon="cloud-upload-outline"
              label={t('photo.newerUploading')}
            />
          )}
          <PhotoProvenance photo={photo} />
        </>
      ) : (
        <View style={[styles.frame, { aspectRatio }]}>
          <Icon name={isUploading ? 'cloud-upload-outline' : 'camera-outline'} size={36} />
          <Text muted style={styles.absence}>
            {t(isUploading ? 'photo.uploading' : 'photo.missing', words)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** An entry's Before and After side by side, each with where it came from. */
export function PhotoPair({ entry, openFile }) {
  const { t } = useTranslation('entry');
  const [showsMarks, setShowsMarks] = useState(true);
  const [viewed, setViewed] = useState(null);
  const photos = SLOTS.map((slot) => entry[`${slot}Photo`]);
  return (
    <View style={styles.pair}>
      {afterPredatesBefore(entry) && (
        <Notice tone="warning" message={t('photo.afterPredatesBefore')} />
      )}
      <View style={styles.sides}>
        {SLOTS.map((slot, index) => (
          <Side
            key={slot}
            slot={slot}
            photo={photos[index]}
            isUploading={entry.photosUploading?.includes(slot)}
            aspectRatio={frameShape(photos)}
            showsMarks={showsMarks}
            openFile={openFile}
            onView={() => setViewed(slot)}
          />
        ))}
      </View>
      <MarksToggle
        photos={photos}
        shown={showsMarks}
        onChange={setShowsMarks}
        style={styles.toggle}
      />
      {viewed && (
        <PhotoViewer
          entry={entry}
          slot={viewed}
          openFile={openFile}
          marksShown={showsMarks}
          onClose={() => setViewed(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.md },
  sides: { flexDirection: 'row', gap: space.md },
  side: { flex: 1, gap: space.sm },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: colours.background,
  },
  expand: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.xs,
    borderRadius: sizes.radius,
    backgroundColor: colours.scrim,
  },
  absence: { textAlign: 'center', paddingHorizontal: space.sm },
  toggle: { alignSelf: 'flex-start' },
});
