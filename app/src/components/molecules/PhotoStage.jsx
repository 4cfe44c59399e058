import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/viewport/useLayoutSize';
import { colours, space } from '../../themes/theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';

/** The whole screen, dark, for one photo. `renderPhoto` gets the size that is left for it. */
export function PhotoStage({ title, subtitle, onClose, renderPhoto, children }) {
  const { t } = useTranslation();
  const [room, onLayout] = useLayoutSize();
  return (
    <Modal
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, with its own gestures and insets. */}
      <GestureHandlerRootView style={styles.stage}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.stage}>
            <View style={styles.top}>
              <View style={styles.titles}>
                <Text variant="header" role="heading" aria-level={2} style={styles.title}>
                  {title}
                </Text>
                <Text variant="note" style={styles.subtitle}>
                  {subtitle}
                </Text>
              </View>
              <IconButton
                icon="close"
                label={t('close')}
                color={colours.onPrimary}
                onPress={onClose}
              />
            </View>
            <View testID="photo-room" style={styles.room} onLayout={onLayout}>
              {room && renderPhoto(room)}
            </View>
            {children}
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colours.text },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  titles: { flex: 1 },
  title: { color: colours.onPrimary },
  subtitle: { color: colours.onPrimaryMuted },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
