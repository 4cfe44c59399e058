import { Image } from 'expo-image';
import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colours } from '../../themes/theme';
import { tilesInView } from '../../utils/planTiles';
import { layerTransform } from '../../utils/viewport';
import { StoredImage } from '../atoms/StoredImage';

// Left to itself, expo-image decodes a picture at the size of its view, and zooming in blurs it.
const FULL_SIZE = { allowDownscaling: false, contentFit: 'fill', loading: 'eager' };

/** The drawing at `uri`, with detail tiles over the part in view once it is zoomed in. */
export const PlanImage = memo(function PlanImage({ plan, uri, frame, view, resting, openFile }) {
  const { widthPx: width, heightPx: height } = plan;
  const placed = useAnimatedStyle(() => {
    const now = view.get();
    return { transform: layerTransform({ width, height }, now.left, now.top, now.width / width) };
  }, [height, view, width]);

  return (
    <Animated.View testID="plan-image" style={[styles.sheet, { width, height }, placed]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          {...FULL_SIZE}
        />
      )}
      {tilesInView(plan, resting, frame, PixelRatio.get()).map(({ url, box }) => (
        <StoredImage
          key={url}
          testID="plan-tile"
          url={url}
          openFile={openFile}
          style={[styles.tile, box]}
          {...FULL_SIZE}
        />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, top: 0, backgroundColor: colours.surface },
  tile: { position: 'absolute' },
});
