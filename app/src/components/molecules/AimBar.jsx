import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, shadow, sizes, space } from '../../themes/theme';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';

/** Says what the crosshair is for, and ends the aiming either way. */
export function AimBar({ title, onConfirm, onCancel }) {
  const { t } = useTranslation('plan');
  return (
    <View style={styles.place}>
      <View style={styles.bar}>
        <View style={styles.words}>
          <Text variant="title">{title}</Text>
          <Text variant="note" muted>
            {t('aim.hint')}
          </Text>
        </View>
        <View style={styles.buttons}>
          <Button
            mode="outlined"
            label={t('common:cancel')}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            icon="map-marker-check"
            label={t('aim.confirm')}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.formWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
    backgroundColor: colours.surface,
    ...shadow,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, paddingHorizontal: space.xs },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  button: { flexGrow: 1 },
});
