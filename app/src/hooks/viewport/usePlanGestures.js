import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_SLOP, usePanZoom } from './usePanZoom';

const LONG_PRESS_MS = 450;

/**
 * Pan and zoom, with `onTap` and `onLongPress`, which get the finger's spot and the view at that
 * instant. While `crosshair` holds a spot, both gestures bring the crosshair to the finger instead.
 */
export function usePlanGestures(viewport, crosshair, handlers) {
  const { view } = viewport;
  const { drag, doubleTap } = usePanZoom(viewport, crosshair);

  // New handlers must not rebuild the gestures under a moving finger.
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const report = useCallback((name, spot, now) => latest.current[name](spot, now), []);

  return useMemo(() => {
    const press = (name, { x, y }) => {
      'worklet';
      cancelAnimation(view);
      if (crosshair.get()) crosshair.set({ x, y });
      else scheduleOnRN(report, name, { x, y }, view.get());
    };
    const longPress = Gesture.LongPress()
      .withTestId('plan-long-press')
      .minDuration(LONG_PRESS_MS)
      .maxDistance(TOUCH_SLOP)
      .onStart((event) => press('onLongPress', event));
    const tap = Gesture.Tap()
      .withTestId('plan-tap')
      .maxDistance(TOUCH_SLOP)
      .onStart((event) => press('onTap', event));
    return Gesture.Race(drag, longPress, Gesture.Exclusive(doubleTap, tap));
  }, [crosshair, doubleTap, drag, report, view]);
}
