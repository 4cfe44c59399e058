import { clampFraction } from '@bmf/rules/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withoutFling } from '../../utils/withoutFling';
import { MarkedPhoto } from './MarkedPhoto';

// Closer points add to the size of a stroke, and nothing to its look.
const LEAST_STEP = 3;

// Four decimals are a fifth of a pixel on the largest photo.
const fraction = (at, side) => Math.round(clampFraction(at / side) * 1e4) / 1e4;

/** Follows one finger, and gives the spots so far to `onMove`. */
function createPen(onMove) {
  let spots = [];
  return {
    move({ x, y }) {
      const last = spots.at(-1);
      if (last && Math.hypot(x - last.x, y - last.y) < LEAST_STEP) return;
      spots = [...spots, { x, y }];
      onMove(spots);
    },
    lift() {
      const drawn = spots;
      spots = [];
      onMove(spots);
      return drawn;
    },
  };
}

/** A photo, as large as fits in `room`, on which a finger draws strokes of `colour`. */
export function DrawingSurface({ room, photo, marks, colour, openFile, onStroke }) {
  const { t } = useTranslation('entry');
  const [spots, setSpots] = useState([]);
  const [pen] = useState(() => createPen(setSpots));
  const scale = Math.min(room.width / photo.widthPx, room.height / photo.heightPx);
  const size = { width: photo.widthPx * scale, height: photo.heightPx * scale };
  const strokeOf = (drawn) => ({
    colour,
    points: drawn.map(({ x, y }) => [fraction(x, size.width), fraction(y, size.height)]),
  });

  const draw = Gesture.Pan()
    .withTestId('draw')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(pen.move)
    .onUpdate(pen.move)
    .onFinalize(() => {
      const drawn = pen.lift();
      if (drawn.length > 0) onStroke(strokeOf(drawn));
    });

  return (
    <GestureDetector gesture={draw}>
      <View
        role="img"
        aria-label={t('marks.surface')}
        collapsable={false}
        ref={withoutFling}
        style={size}
      >
        <MarkedPhoto
          photo={photo}
          marks={spots.length > 0 ? [...marks, strokeOf(spots)] : marks}
          openFile={openFile}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
}
