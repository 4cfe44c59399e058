import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { fitView, openCentre, placeOf, viewAt, zoomed } from '../../utils/viewport';

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const REST_MS = 120;

/**
 * The pan and zoom of one picture in `frame` (see utils/viewport). `view` is a shared value that
 * changes every frame on the UI thread; `resting` is its copy for React, once it has stopped.
 * `handled` is set whenever the person moves the picture, for those who move it on their behalf.
 */
export function useViewport(frame, initialView) {
  const [resting, setResting] = useState(() => initialView ?? viewAt(null, frame));
  const view = useSharedValue(resting);
  const handled = useSharedValue(false);
  const restTimer = useSharedValue(0);

  useAnimatedReaction(
    () => view.get(),
    (now, before) => {
      if (!before) return;
      clearTimeout(restTimer.get());
      restTimer.set(setTimeout(() => scheduleOnRN(setResting, now), REST_MS));
    },
    [],
  );

  const lastFrame = useRef(frame);
  useLayoutEffect(() => {
    const before = lastFrame.current;
    lastFrame.current = frame;
    if (before.width === frame.width && before.height === frame.height) return;
    scheduleOnUI(() => view.set(viewAt(placeOf(view.get(), before), frame)));
  }, [frame, view]);

  const glideTo = useCallback(
    (target) => {
      'worklet';
      view.set(withTiming(target, GLIDE));
    },
    [view],
  );

  const controls = useMemo(
    () => ({
      fit() {
        handled.set(true);
        scheduleOnUI(() => glideTo(fitView(frame)));
      },
      zoomBy(factor) {
        handled.set(true);
        scheduleOnUI(() => glideTo(zoomed(view.get(), factor, openCentre(frame), frame)));
      },
    }),
    [frame, glideTo, handled, view],
  );

  return { frame, view, resting, handled, glideTo, ...controls };
}
