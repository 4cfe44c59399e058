import { StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';

const DISC = 36;

/** One thing that happened, on a line that joins it to the next. `aside` sits at its right. */
export function TimelineStep({ icon, title, byline, aside, isLast, children }) {
  return (
    <View testID="timeline-step" style={styles.step}>
      <View style={styles.rail}>
        <View style={styles.disc}>
          <Icon name={icon} size={20} color={colours.primary} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.body, !isLast && styles.followed]}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="note" muted>
            {byline}
          </Text>
          {children}
        </View>
        {aside}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { maxWidth: sizes.formWidth, flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.selected,
  },
  line: { flex: 1, width: 2, backgroundColor: colours.selected },
  body: { flex: 1, flexDirection: 'row', gap: space.md },
  followed: { paddingBottom: space.lg },
  words: { flex: 1, gap: 2 },
});
