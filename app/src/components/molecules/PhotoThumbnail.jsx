import { thumbnailPath } from '@bmf/rules/entryStatus';
import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { StoredImage } from '../atoms/StoredImage';

/** A square for a list. Without a `photo` it holds its place, and says if one is `uploading`. */
export function PhotoThumbnail({ photo, openFile, size, alt, uploading }) {
  return (
    <View style={[styles.square, { width: size, height: size }]}>
      {photo ? (
        <StoredImage
          url={thumbnailPath(photo.id)}
          openFile={openFile}
          alt={alt}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={uploading ? 'cloud-upload-outline' : 'camera-outline'}
          color={colours.outline}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: colours.background,
  },
});
