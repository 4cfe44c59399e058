import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, space } from '../../themes/theme';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colours.primary}
      aria-label={t('loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
