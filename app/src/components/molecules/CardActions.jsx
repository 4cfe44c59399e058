import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { Button } from '../atoms/Button';

/** The buttons at the foot of a card. Each one's accessible name says which `subject` it acts on. */
export function CardActions({ subject, actions }) {
  return (
    <View style={styles.row}>
      {actions.filter(Boolean).map((action) => (
        <Button
          key={action.label}
          mode="text"
          compact
          accessibilityLabel={`${action.label}: ${subject}`}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginTop: 'auto',
    marginHorizontal: -space.sm,
    marginBottom: -space.sm,
  },
});
