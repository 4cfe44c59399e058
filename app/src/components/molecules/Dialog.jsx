import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { ActionRow } from './ActionRow';

/**
 * Open while it is mounted. Pass `scrolls={false}` for content that scrolls by itself, and `tall`
 * for a list that takes whatever height it is given.
 */
export function Dialog({ title, onClose, actions, scrolls = true, tall, children }) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.dialog, tall && styles.tall]}>
          <View style={styles.top}>
            <Text variant="header" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {actions && <ActionRow>{actions}</ActionRow>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '92%',
    maxWidth: 560,
    maxHeight: '88%',
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: colours.surface,
  },
  tall: { height: 720 },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.xl },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.xl },
});
