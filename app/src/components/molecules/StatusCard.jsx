import { StyleSheet, View } from 'react-native';
import { shadow, sizes, space, tones } from '../../themes/theme';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

/**
 * A list row. `lines` are muted text under the title, `marks` sit at the bottom left, and `media`
 * (a thumbnail) at the left. `leading` and `trailing` hold controls, outside the pressable area.
 */
export function StatusCard({
  tone = 'info',
  title,
  lines = [],
  pill,
  marks,
  date,
  media,
  leading,
  trailing,
  onPress,
  children,
  testID,
}) {
  const Body = onPress ? Touchable : View;
  return (
    <View testID={testID} style={[styles.card, { backgroundColor: tones[tone].tint }]}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].main }]} />
      {leading && <View style={styles.controls}>{leading}</View>}
      <Body style={styles.body} {...(onPress && { onPress })}>
        {media}
        <View style={styles.text}>
          <View style={styles.top}>
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {pill}
          </View>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} muted numberOfLines={2}>
              {line}
            </Text>
          ))}
          {children}
          {Boolean(marks || date) && (
            <View style={styles.bottom}>
              <View style={styles.marks}>{marks}</View>
              <Text variant="note" muted style={styles.date}>
                {date}
              </Text>
            </View>
          )}
        </View>
      </Body>
      {trailing && <View style={[styles.controls, styles.trailing]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: sizes.radius,
    overflow: 'hidden',
    ...shadow,
  },
  stripe: { width: 8 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  trailing: { paddingRight: space.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  text: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  title: { flex: 1 },
  bottom: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.md,
    marginTop: 'auto',
    paddingTop: 6,
  },
  date: { paddingVertical: 3 },
  marks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
});
