import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_SLOP, usePanZoom } from './usePanZoom';

const LONG_PRESS_MS = 450;

/**
 * Pan and zoom, with `onTap` and `onLongPress`, which get the finger's spot and the view at that
 * instant. While `crosshair` holds a spot, both gestures bring the crosshair to the finger instead.
 */
export function usePlanGestures(viewport, crosshair, { onTap, onLongPress }) {
  const { view } = viewport;
  const { drag, doubleTap } = usePanZoom(viewport, crosshair);

  const press = (report, { x, y }) => {
    'worklet';
    cancelAnimation(view);
    if (crosshair.get()) crosshair.set({ x, y });
    else scheduleOnRN(report, { x, y }, view.get());
  };
  const longPress = Gesture.LongPress()
    .withTestId('plan-long-press')
    .minDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => press(onLongPress, event));
  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => press(onTap, event));
  return Gesture.Race(drag, longPress, Gesture.Exclusive(doubleTap, tap));
}
