import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { ProgressBar } from '../atoms/ProgressBar';
import { Text } from '../atoms/Text';

/** A drawing's upload, and then the wait while the server draws it. */
export function PlanProgress({ progress, style }) {
  const { t } = useTranslation('plan');
  const label =
    progress < 1
      ? t('upload.sending', { percent: Math.round(progress * 100) })
      : t('upload.drawing');
  return (
    <View style={[styles.progress, style]}>
      <ProgressBar value={progress} label={label} />
      <Text variant="note" muted>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.xs } });
