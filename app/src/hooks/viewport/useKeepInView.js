import { useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { centredOn, keepInReach, placeOf, revealing, viewAt } from '../../utils/viewport';

/**
 * Keeps `point` clear of the panel. When there is no longer a point, the picture goes back to where
 * it was, unless the person has moved it since. Each new `focus` is centred, at `focusWidth` or more.
 */
export function useKeepInView({ frame, view, handled, glideTo }, { point, focus, focusWidth }) {
  const earlier = useSharedValue(null);
  const lastFocus = useRef(focus);
  const { x, y } = point ?? {};

  useEffect(() => {
    const target = focus !== lastFocus.current && focus ? { x: focus.x, y: focus.y } : null;
    lastFocus.current = focus;

    scheduleOnUI(() => {
      const now = view.get();
      if (handled.get() || target) earlier.set(null);
      handled.set(false);

      if (target) {
        glideTo(centredOn(target, Math.max(now.width, focusWidth), frame));
      } else if (x === undefined) {
        const back = earlier.get();
        earlier.set(null);
        glideTo(back ? viewAt(back.place, frame) : keepInReach(now, frame));
      } else {
        const clear = revealing({ x, y }, now, frame);
        if (clear === now) return;
        if (!earlier.get()) earlier.set({ place: placeOf(now, frame) });
        glideTo(clear);
      }
    });
  }, [earlier, focus, focusWidth, frame, glideTo, handled, view, x, y]);
}
