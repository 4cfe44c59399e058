import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { centredOn, openCentre, spotOf } from '../../utils/viewport';

// A pin nearer than this to an edge of the window could lie under a button.
const EDGE = 96;

/**
 * The crosshair's shared spot, or null while there is no `aim`. It starts on `aim.from`, the pin
 * to be moved, or else in the middle.
 */
export function useCrosshair({ frame, view, glideTo }, aim) {
  const spot = useSharedValue(null);
  const isAiming = Boolean(aim);
  const { x, y } = aim?.from ?? {};

  useEffect(() => {
    scheduleOnUI(() => {
      if (!isAiming || x === undefined) {
        spot.set(isAiming ? openCentre(frame) : null);
        return;
      }
      const now = view.get();
      const at = spotOf({ x, y }, now, frame);
      const isClear = Math.min(at.x, at.y, frame.width - at.x, frame.height - at.y - EDGE) > EDGE;
      glideTo(isClear ? now : centredOn({ x, y }, now.width, frame));
      spot.set(isClear ? at : openCentre(frame));
    });
  }, [frame, glideTo, isAiming, spot, view, x, y]);

  return spot;
}
