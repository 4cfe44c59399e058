import { StyleSheet, View } from 'react-native';
import { sizes, space, tones } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';

const ICONS = { danger: 'alert-circle', warning: 'alert', success: 'check-circle' };

/** A message that stays in the page. `children` are its buttons. */
export function Notice({
  tone = 'info',
  icon = ICONS[tone] ?? 'information',
  title,
  message,
  children,
  style,
}) {
  const { main, strong, tint } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: main }, style]}>
      <View style={styles.message}>
        <Icon name={icon} color={strong} />
        <View style={styles.text} role={tone === 'danger' ? 'alert' : undefined}>
          {Boolean(title) && <Text variant="strong">{title}</Text>}
          {Boolean(message) && <Text>{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1 },
});
