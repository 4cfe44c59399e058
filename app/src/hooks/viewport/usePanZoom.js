import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { fingersOf, fitView, panned, pinched, zoomed } from '../../utils/viewport';

// A gloved finger rolls as it presses, so a touch may wander this far and still be still.
export const TOUCH_SLOP = 12;
const DOUBLE_TAP_MS = 250;
const DOUBLE_TAP_DISTANCE = 48;
const DOUBLE_TAP_ZOOM = 2.5;
const COAST_SECONDS = 0.09;
const COAST_LEAST_SPEED = 250;
const GRAB_RADIUS = 56;

/**
 * The gestures that move a viewport: `drag` (pan and pinch together) and `doubleTap`.
 * `handle` is an optional shared spot, or null; a drag that starts on it moves it, not the picture.
 */
export function usePanZoom({ frame, view, handled, glideTo }, handle) {
  const fingers = useSharedValue(null);
  const grip = useSharedValue(null);

  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('viewport-pan')
      .averageTouches(true)
      .minDistance(TOUCH_SLOP)
      .onBegin(({ x, y }) => {
        const spot = handle?.get();
        const onHandle = spot && Math.hypot(spot.x - x, spot.y - y) <= GRAB_RADIUS;
        grip.set(onHandle ? { dx: spot.x - x, dy: spot.y - y } : null);
      })
      .onTouchesDown(({ allTouches }) => fingers.set(fingersOf(allTouches)))
      .onTouchesUp(() => fingers.set(null))
      .onTouchesMove(({ allTouches }) => {
        const before = fingers.get();
        const now = fingersOf(allTouches);
        fingers.set(now);
        if (!before || !now) return;
        grip.set(null);
        handled.set(true);
        view.set(pinched(view.get(), before, now, frame));
      })
      .onStart(() => cancelAnimation(view))
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        if (numberOfPointers > 1) return;
        const held = grip.get();
        if (held) {
          handle.set({
            x: Math.min(frame.width, Math.max(0, x + held.dx)),
            y: Math.min(frame.height, Math.max(0, y + held.dy)),
          });
          return;
        }
        handled.set(true);
        view.set(panned(view.get(), changeX, changeY, frame));
      })
      .onEnd(({ velocityX, velocityY }) => {
        // Aiming needs the picture to stop where the finger leaves it.
        if (handle?.get() || Math.hypot(velocityX, velocityY) < COAST_LEAST_SPEED) return;
        glideTo(panned(view.get(), velocityX * COAST_SECONDS, velocityY * COAST_SECONDS, frame));
      });

    // It only wins over the taps. Its own scale starts late, which lets the picture slip under the
    // fingers, and on the web its focal point is in page coordinates.
    const pinch = Gesture.Pinch();

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(DOUBLE_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        const closer = zoomed(view.get(), DOUBLE_TAP_ZOOM, { x, y }, frame);
        handled.set(true);
        glideTo(closer.width > view.get().width + 1 ? closer : fitView(frame));
      });

    return { drag: Gesture.Simultaneous(pan, pinch), doubleTap };
  }, [fingers, frame, glideTo, grip, handle, handled, view]);
}
