import { photoPath, thumbnailPath } from '@bmf/rules/entryStatus';
import { StyleSheet, View } from 'react-native';
import { Marks } from '../atoms/Marks';
import { StoredImage } from '../atoms/StoredImage';

/** A photo with `marks` over it. A `small` one fetches only the thumbnail. */
export function MarkedPhoto({
  photo,
  openFile,
  alt,
  marks = photo.marks,
  small,
  contentFit = 'contain',
  style,
}) {
  return (
    <View style={[styles.box, style]}>
      <StoredImage
        url={(small ? thumbnailPath : photoPath)(photo.id)}
        openFile={openFile}
        alt={alt}
        contentFit={contentFit}
        allowDownscaling={Boolean(small)}
        style={StyleSheet.absoluteFill}
      />
      <Marks
        marks={marks}
        widthPx={photo.widthPx}
        heightPx={photo.heightPx}
        contentFit={contentFit}
      />
    </View>
  );
}

// Without this, a mouse drags a ghost of the picture in place of panning or drawing.
const styles = StyleSheet.create({ box: { pointerEvents: 'none' } });
