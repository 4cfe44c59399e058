import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

/** A row of a dialog's list, large enough for a glove. `children` go under its note. */
export function ChoiceRow({ leading, title, note, isCurrent, children, ...props }) {
  return (
    <Touchable
      {...props}
      aria-current={isCurrent}
      style={[styles.row, isCurrent && styles.current]}
    >
      {leading}
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        <Text variant="note" muted>
          {note}
        </Text>
        {children}
      </View>
      <Icon name={isCurrent ? 'check' : 'chevron-right'} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  current: { backgroundColor: colours.selected },
  words: { flex: 1 },
});
