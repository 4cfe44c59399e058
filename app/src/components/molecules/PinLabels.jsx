import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colours, space, tones, type } from '../../themes/theme';
import { placeLabels } from '../../utils/pinLabels';

const ALIGNMENTS = {
  right: { alignItems: 'flex-start' },
  left: { alignItems: 'flex-end' },
  below: { alignItems: 'center' },
  above: { alignItems: 'center', justifyContent: 'flex-end' },
};

/** The labels beside the pins. They follow a pan, and wait out a pinch. */
export const PinLabels = memo(function PinLabels({ pins, frame, view, resting }) {
  const placedAtWidth = resting.width;
  const following = useAnimatedStyle(() => {
    const { left, top, width } = view.get();
    return {
      opacity: Math.abs(width - placedAtWidth) < 1 ? 1 : 0,
      transform: [{ translateX: left }, { translateY: top }],
    };
  }, [placedAtWidth, view]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, following]}>
      {placeLabels(pins, resting, frame).map(({ pin, side, ...box }) => (
        <View key={pin.id} style={[styles.place, box, ALIGNMENTS[side]]}>
          {/* The room for a label is worked out in pixels; the pin list has it in large text. */}
          <Text
            allowFontScaling={false}
            numberOfLines={pin.sentBack ? 3 : 1}
            style={[styles.label, pin.sentBack && styles.sentBack]}
          >
            {pin.label}
            {pin.sentBack && <Text style={styles.comment}>{` ${pin.sentBack.comment}`}</Text>}
          </Text>
        </View>
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  label: {
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colours.primaryDark,
    color: colours.onPrimary,
    fontSize: 13,
    lineHeight: 18,
    fontWeight: type.strong.fontWeight,
  },
  sentBack: { backgroundColor: tones.danger.strong },
  comment: { fontWeight: '400' },
});
