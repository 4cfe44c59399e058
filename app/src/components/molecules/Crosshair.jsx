import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { colours, tones } from '../../themes/theme';

const REACH = 64;
const RING = 36;
// The arms reach well past a gloved fingertip, so the aim shows while the crosshair is dragged.
const ARMS = 'M-60 0h52M60 0h-52M0-60v52M0 60v-52';
const BOX = { width: 2 * REACH, height: 2 * REACH };

/** `spot` is a shared position in the window. */
export function Crosshair({ spot }) {
  const following = useAnimatedStyle(() => {
    const at = spot.get();
    return {
      opacity: at ? 1 : 0,
      transform: [{ translateX: at?.x ?? 0 }, { translateY: at?.y ?? 0 }],
    };
  }, [spot]);
  return (
    <Animated.View testID="crosshair" style={[styles.crosshair, following]}>
      <Svg {...BOX} viewBox={`${-REACH} ${-REACH} ${BOX.width} ${BOX.height}`}>
        <Circle r={RING} fill={colours.pressed} stroke={colours.surface} strokeWidth={7} />
        <Path d={ARMS} stroke={colours.surface} strokeWidth={6} strokeLinecap="round" />
        <Circle r={RING} fill="none" stroke={colours.primary} strokeWidth={3} />
        <Path d={ARMS} stroke={colours.primary} strokeWidth={2.5} strokeLinecap="round" />
        <Circle r={3} fill={tones.danger.main} stroke={colours.surface} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  crosshair: { position: 'absolute', left: -REACH, top: -REACH, ...BOX },
});
