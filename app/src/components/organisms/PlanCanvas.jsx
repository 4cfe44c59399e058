import { clampFraction } from '@bmf/rules/fields';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useBrowserInput } from '../../hooks/viewport/useBrowserInput';
import { useCrosshair } from '../../hooks/viewport/useCrosshair';
import { useKeepInView } from '../../hooks/viewport/useKeepInView';
import { useLayoutSize } from '../../hooks/viewport/useLayoutSize';
import { usePlanGestures } from '../../hooks/viewport/usePlanGestures';
import { useViewport } from '../../hooks/viewport/useViewport';
import { colours, space } from '../../themes/theme';
import { errorMessage } from '../../utils/errors';
import { pinsAt } from '../../utils/pinPicking';
import { useOpenFile } from '../../utils/useOpenFile';
import { centredOn, placeOf, pointAt, viewAt } from '../../utils/viewport';
import { Loading } from '../atoms/Loading';
import { AimBar } from '../molecules/AimBar';
import { Crosshair } from '../molecules/Crosshair';
import { EmptyState } from '../molecules/EmptyState';
import { PinHalo } from '../molecules/PinHalo';
import { PinLabels } from '../molecules/PinLabels';
import { PinSheet } from '../molecules/PinSheet';
import { PlanImage } from '../molecules/PlanImage';
import { ZoomButtons } from '../molecules/ZoomButtons';

// Zooming stops where a pixel of the finest image is this large, or at several windows' width.
const LARGEST_PIXEL = 1.5;
const LEAST_WINDOWS_ACROSS = 4;
const FOCUS_PIXEL = 0.8;
const ROOM_FOR_BUTTONS = 360;

function useFrame(plan, { width, height }, { right = 0, bottom = 0 } = {}) {
  const aspect = plan.heightPx / plan.widthPx;
  const finest = plan.detail?.widthPx ?? plan.widthPx;
  return useMemo(() => {
    const maxWidth = Math.max(
      finest * LARGEST_PIXEL,
      Math.max(width, height) * LEAST_WINDOWS_ACROSS,
    );
    return { width, height, aspect, maxWidth, covered: { right, bottom } };
  }, [aspect, bottom, finest, height, right, width]);
}

function MeasuredCanvas({
  size,
  plan,
  pins,
  openFile,
  covered,
  activePoint,
  focus,
  aim,
  initialPlace,
  onRest,
  onPressPins,
  onLongPress,
}) {
  const { t } = useTranslation('plan');
  const frame = useFrame(plan, size, covered);
  const focusWidth = plan.widthPx * FOCUS_PIXEL;
  const viewport = useViewport(
    frame,
    focus ? centredOn(focus, focusWidth, frame) : viewAt(initialPlace, frame),
  );
  const { view, resting } = viewport;
  useKeepInView(viewport, { point: activePoint, focus, focusWidth });
  const crosshair = useCrosshair(viewport, aim);

  const reportPlace = useEffectEvent(() => onRest?.(placeOf(resting, frame)));
  useEffect(() => {
    reportPlace();
  }, [resting]);

  const pointOnPlan = (spot, now) => {
    const { x, y } = pointAt(spot, now, frame);
    return { x: clampFraction(x), y: clampFraction(y) };
  };
  const gesture = usePlanGestures(viewport, crosshair, {
    onTap: (spot, now) => onPressPins?.(pinsAt(pins, spot, now, frame)),
    onLongPress: (spot, now) => onLongPress?.(pointOnPlan(spot, now)),
  });
  const windowRef = useBrowserInput(viewport);
  const drawing = useOpenFile(plan.imageUrl, openFile);
  const layer = { frame, view, resting };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={windowRef}
          testID="plan-canvas"
          collapsable={false}
          accessible
          role="img"
          aria-label={t('canvas', { floor: plan.floorLabel, count: pins.length })}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.layers}>
            <PlanImage plan={plan} uri={drawing.uri} openFile={openFile} {...layer} />
            {activePoint && !aim && <PinHalo point={activePoint} {...layer} />}
            <PinLabels pins={pins} {...layer} />
            <PinSheet pins={pins} {...layer} />
            {aim && <Crosshair spot={crosshair} />}
          </View>
        </View>
      </GestureDetector>
      {!drawing.uri && (
        <View style={[styles.waiting, frame.covered]}>
          {drawing.error ? (
            <EmptyState
              icon="image-off-outline"
              title={t('drawingMissing')}
              message={t('drawingMissingHint', { reason: errorMessage(drawing.error) })}
            />
          ) : (
            <Loading />
          )}
        </View>
      )}
      <ZoomButtons
        viewport={viewport}
        fitOnly={frame.height - frame.covered.bottom < ROOM_FOR_BUTTONS}
        style={{ top: space.md, right: frame.covered.right + space.md }}
      />
      {aim && (
        <AimBar
          title={aim.title}
          onCancel={aim.onCancel}
          onConfirm={() => aim.onConfirm(pointOnPlan(crosshair.get(), view.get()))}
        />
      )}
    </>
  );
}

/**
 * A floor plan that pans and zooms, with `pins` on it. It fills its parent; key it by the plan.
 * Beyond `plan`, `pins` and `openFile`, every prop is optional:
 *
 *   covered       { right, bottom }: how much of it a panel hides
 *   activePoint   is ringed, and kept clear of the panel
 *   focus         a point to centre on, whenever the object is a new one
 *   aim           { title, from?, onConfirm(point), onCancel }: shows the crosshair
 *   initialPlace, onRest(place)   restore and report the view
 *   onPressPins(pins)             the pins that a tap may have meant, perhaps none
 *   onLongPress(point)
 */
export function PlanCanvas({ style, ...props }) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="plan-window" style={[styles.window, style]} onLayout={onLayout}>
      {size && <MeasuredCanvas size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colours.border },
  waiting: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  // Touches belong to the window, which never moves, so their positions need no correcting.
  layers: { flex: 1, pointerEvents: 'none' },
});
