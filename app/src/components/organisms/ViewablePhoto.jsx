import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../atoms/Touchable';
import { PhotoThumbnail } from '../molecules/PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

/** The thumbnail of a photo that need not be in its slot any more, or yet. It opens full screen. */
export function ViewablePhoto({ photo, slot, label, size, openFile }) {
  const { t } = useTranslation('portal');
  const [isViewed, setViewed] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('change.viewPhoto', { slot: t(`slot.${slot}`) })}
        onPress={() => setViewed(true)}
        style={styles.thumbnail}
      >
        <PhotoThumbnail photo={photo} openFile={openFile} size={size} />
      </Touchable>
      {isViewed && (
        <PhotoViewer
          entry={{ label, [`${slot}Photo`]: photo }}
          slot={slot}
          openFile={openFile}
          onClose={() => setViewed(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { alignSelf: 'flex-start' } });
