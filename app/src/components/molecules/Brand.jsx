import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { colours, space } from '../../themes/theme';
import { Text } from '../atoms/Text';

/** The logo and name, for a navy ground. */
export function Brand({ style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.brand, style]}>
      <Image source={logo} aria-hidden style={styles.logo} />
      <Text variant="header" style={styles.name}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  logo: { width: 64, height: 64 },
  name: { flexShrink: 1, color: colours.onPrimary },
});
