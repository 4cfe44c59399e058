import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';
import { FloatingCard } from './FloatingCard';

/** Says what the crosshair is for, and ends the aiming either way. */
export function AimBar({ title, onConfirm, onCancel }) {
  const { t } = useTranslation('plan');
  return (
    <FloatingCard>
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        <Text variant="note" muted>
          {t('aim.hint')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button mode="outlined" label={t('cancel')} onPress={onCancel} style={styles.button} />
        <Button
          icon="map-marker-check"
          label={t('aim.confirm')}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 240, paddingHorizontal: space.xs },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  button: { flexGrow: 1 },
});
