import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colours } from '../../themes/theme';
import { spotOf } from '../../utils/viewport';

const RADIUS = 26;

/** The ring around the pin that is being worked on. */
export function PinHalo({ point: { x, y }, frame, view }) {
  const following = useAnimatedStyle(() => {
    const spot = spotOf({ x, y }, view.get(), frame);
    return { transform: [{ translateX: spot.x }, { translateY: spot.y }] };
  }, [frame, view, x, y]);
  return <Animated.View testID="pin-halo" style={[styles.halo, following]} />;
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    left: -RADIUS,
    top: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: colours.primary,
    backgroundColor: colours.pressed,
  },
});
