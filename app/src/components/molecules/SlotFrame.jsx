import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, sizes, space, tones } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { MarkedPhoto } from './MarkedPhoto';

const LOOKS = {
  ready: { ground: colours.primary, ink: colours.onPrimary },
  idle: { ground: colours.border, ink: colours.textMuted },
  denied: { ground: tones.warning.tint, ink: tones.warning.strong },
  failed: { ground: tones.danger.tint, ink: tones.danger.strong },
};

function Tag({ slot }) {
  const { t } = useTranslation();
  return (
    <Text variant="strong" style={styles.tag}>
      {t(`slot.${slot}`)}
    </Text>
  );
}

/** A slot without a picture: one large button, or a disabled one without `onPress`. */
export function EmptyFrame({ look, icon, title, message, onPress }) {
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      disabled={!onPress}
      onPress={onPress}
      style={[styles.frame, styles.empty, { backgroundColor: ground }]}
    >
      <Icon name={icon} size={36} color={ink} />
      <Text variant="strong" style={[styles.text, { color: ink }]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="note" style={[styles.text, { color: ink }]}>
          {message}
        </Text>
      )}
    </Touchable>
  );
}

/** The picture as the camera gave it, while it is resized. */
export function ResizingFrame({ slot, previewUri }) {
  const { t } = useTranslation('entry');
  return (
    <View style={[styles.frame, styles.picture]}>
      {previewUri && (
        <Image
          source={{ uri: previewUri }}
          accessibilityLabel={t('photo.name', { slot: t(`slot.${slot}`) })}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <ActivityIndicator
        size="large"
        color={colours.onPrimary}
        aria-label={t('photo.resizing')}
        style={styles.spinner}
      />
      <Tag slot={slot} />
    </View>
  );
}

export function PhotoFrame({ slot, photo, openFile, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.frame, styles.picture]}>
      <MarkedPhoto small photo={photo} openFile={openFile} style={StyleSheet.absoluteFill} />
      <Tag slot={slot} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // It grows with its neighbour, so that the tools below stay in line.
  frame: {
    flexGrow: 1,
    minHeight: 136,
    alignItems: 'center',
    justifyContent: 'center',
  },
  empty: { gap: space.xs, padding: space.sm },
  picture: { backgroundColor: colours.text },
  text: { textAlign: 'center' },
  spinner: { padding: space.sm, borderRadius: sizes.gloveTarget, backgroundColor: colours.scrim },
  tag: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderTopRightRadius: sizes.radius,
    overflow: 'hidden',
    color: colours.onPrimary,
    backgroundColor: colours.primary,
  },
});
