import { memo, useEffect, useMemo } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';
import { pinLooks, pinMarkLooks, pinMarks } from '../../themes/pins';
import {
  countOnSheet,
  isSheetStale,
  pinPath,
  sheetMargin,
  sheetPosition,
} from '../../utils/pinDrawing';
import { layerTransform } from '../../utils/viewport';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const LAYERS = [
  ...Object.entries(pinLooks).map(([name, look]) => ({
    name,
    look,
    has: (pin) => pin.status === name,
  })),
  ...Object.entries(pinMarkLooks).map(([name, look]) => ({ name, look, has: pinMarks[name] })),
];

const coordinatesOf = (pins) => pins.flatMap(({ x, y }) => [x, y]);

function PinLayer({ layer, pins, drawn, frame, margin }) {
  const { shape, paint } = layer.look;
  const points = useMemo(() => coordinatesOf(pins.filter(layer.has)), [layer, pins]);
  const path = useAnimatedProps(
    () => ({ d: pinPath(points, shape, drawn.get().view, frame, margin) }),
    [drawn, frame, margin, points, shape],
  );
  return <AnimatedPath testID={`pins-${layer.name}`} animatedProps={path} {...paint} />;
}

/** Every pin of a floor, at one size whatever the zoom. See utils/pinDrawing. */
export const PinSheet = memo(function PinSheet({ pins, frame, view, resting }) {
  const margin = sheetMargin(frame, PixelRatio.get());
  const width = frame.width + 2 * margin;
  const height = frame.height + 2 * margin;
  const points = useMemo(() => coordinatesOf(pins), [pins]);
  const drawn = useSharedValue({ view: resting, count: 0 });

  const redraw = useMemo(
    () => (now) => {
      'worklet';
      drawn.set({ view: now, count: countOnSheet(points, now, frame, margin) });
    },
    [drawn, frame, margin, points],
  );
  useAnimatedReaction(
    () => view.get(),
    (now) => {
      const last = drawn.get();
      if (isSheetStale(last.view, last.count, now, frame, margin)) redraw(now);
    },
    [drawn, frame, margin, redraw, view],
  );
  useEffect(() => scheduleOnUI(() => redraw(view.get())), [redraw, resting, view]);

  const placed = useAnimatedStyle(() => {
    const { left, top, scale } = sheetPosition(drawn.get().view, view.get(), margin);
    return { transform: layerTransform({ width, height }, left, top, scale) };
  }, [drawn, height, margin, view, width]);

  return (
    <Animated.View style={[styles.sheet, { width, height }, placed]}>
      <Svg testID="pin-sheet" width={width} height={height}>
        {LAYERS.map((layer) => (
          <PinLayer key={layer.name} {...{ layer, pins, drawn, frame, margin }} />
        ))}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    top: 0,
    // Asks the browser to move the finished picture, as a tablet does, and not paint it again.
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
});
