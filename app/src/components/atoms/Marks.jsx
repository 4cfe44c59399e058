import { STROKE_WIDTH } from '@bmf/rules/entrySchemas';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const Stroke = memo(function Stroke({ stroke: { colour, points }, widthPx, heightPx }) {
  const pixels = points.map(([x, y]) => `${(x * widthPx).toFixed(1)} ${(y * heightPx).toFixed(1)}`);
  return (
    <Path
      // A line from the first point to itself lets a single touch show as a dot.
      d={`M${pixels[0]}L${pixels.join('L')}`}
      stroke={colour}
      strokeWidth={STROKE_WIDTH * Math.max(widthPx, heightPx)}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});

/** Strokes over a photo that fills the same box with the same `contentFit`. */
export function Marks({ marks, widthPx, heightPx, contentFit = 'contain' }) {
  if (!marks?.length) return null;
  return (
    <View testID="marks" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${widthPx} ${heightPx}`}
        preserveAspectRatio={contentFit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {marks.map((stroke, index) => (
          <Stroke key={index} stroke={stroke} widthPx={widthPx} heightPx={heightPx} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
