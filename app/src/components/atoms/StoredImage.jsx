import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenFile } from '../../utils/useOpenFile';
import { Icon } from './Icon';

/** A plan, tile or photo, drawn from whatever `openFile` gives for its `url`. */
export function StoredImage({ url, openFile, alt = '', style, ...props }) {
  const { t } = useTranslation();
  const { uri, error } = useOpenFile(url, openFile);
  if (!uri) {
    return (
      <View
        style={[styles.missing, style]}
        {...(error && { role: 'img', 'aria-label': t('pictureUnavailable') })}
      >
        {error && <Icon name="image-off-outline" />}
      </View>
    );
  }
  // expo-image's own caches are shared by every user of the device.
  return (
    <Image
      source={{ uri }}
      alt={alt}
      accessibilityLabel={alt}
      cachePolicy="none"
      recyclingKey={url}
      style={style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ missing: { alignItems: 'center', justifyContent: 'center' } });
