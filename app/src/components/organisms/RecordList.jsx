import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';
import { CardList } from './CardList';

/** A CardList with its `add` button (Button's props): above the rows, or in the empty state. */
export function RecordList({ add, hint, empty, ...list }) {
  const button = add && <Button icon="plus" {...add} />;
  const header = button && list.query.data?.length > 0 && (
    <View style={styles.bar}>
      <Text muted style={styles.hint}>
        {hint}
      </Text>
      {button}
    </View>
  );
  return <CardList grid header={header} empty={{ children: button, ...empty }} {...list} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  hint: { flex: 1 },
});
