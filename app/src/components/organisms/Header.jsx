import { StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

export const HeaderButton = (props) => <IconButton color={colours.onPrimary} {...props} />;

/** An icon with a short `text` beside it. With a `fill` it stands out as a count. */
export function HeaderBadge({ icon, text, label, fill, color = colours.onPrimary, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.badgeTarget} {...props}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <Icon name={icon} size={22} color={color} />
        <Text variant="strong" style={{ color }}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export function Header({ leading, title, subtitle, children }) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text variant="header" role="heading" aria-level={1} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="note" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colours.primary,
  },
  titles: { flex: 1, paddingHorizontal: space.sm },
  title: { color: colours.onPrimary },
  subtitle: { color: colours.onPrimaryMuted, marginTop: -2 },
  badgeTarget: { height: sizes.header, justifyContent: 'center', paddingHorizontal: space.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: 18,
  },
});
