import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useBrowserInput } from '../../hooks/viewport/useBrowserInput';
import { usePanZoom } from '../../hooks/viewport/usePanZoom';
import { useViewport } from '../../hooks/viewport/useViewport';
import { space } from '../../themes/theme';
import { fitView, layerTransform } from '../../utils/viewport';
import { ZoomButtons } from './ZoomButtons';

const MOST_POINTS_PER_PIXEL = 3;
const UNCOVERED = { right: 0, bottom: 0 };

/** A picture that pans and zooms in `room` as a floor plan does. `children` fill its box. */
export function Zoomable({ room: { width, height }, widthPx, heightPx, children }) {
  const frame = useMemo(
    () => ({
      width,
      height,
      aspect: heightPx / widthPx,
      maxWidth: widthPx * MOST_POINTS_PER_PIXEL,
      covered: UNCOVERED,
    }),
    [width, height, widthPx, heightPx],
  );
  const viewport = useViewport(frame);
  const { drag, doubleTap } = usePanZoom(viewport);
  const windowRef = useBrowserInput(viewport);

  const fitWidth = fitView(frame).width;
  const layer = { width: fitWidth, height: fitWidth * frame.aspect };
  const { view } = viewport;
  const placed = useAnimatedStyle(() => {
    const now = view.get();
    return { transform: layerTransform(layer, now.left, now.top, now.width / layer.width) };
  });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(doubleTap, drag)}>
        <View ref={windowRef} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[layer, placed]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons viewport={viewport} style={styles.buttons} />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { right: space.lg, bottom: space.lg } });
