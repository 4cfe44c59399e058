import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLayoutSize } from '../../hooks/viewport/useLayoutSize';
import { colours, sizes, space, tones } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

const WIDTH_FOR_WORDS = 700;

function Tool({ icon, label, count, tone, isOn, hasWords, ...props }) {
  const { target } = useTheme();
  const color = isOn ? colours.onPrimary : colours.primary;
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label} ${count}`}
      style={[styles.tool, { minHeight: target, minWidth: target }, isOn && styles.on]}
      {...props}
    >
      <Icon name={icon} color={color} />
      {hasWords && (
        <Text variant="strong" style={{ color }}>
          {label}
        </Text>
      )}
      {count > 0 && (
        <Text variant="strong" style={[styles.count, { backgroundColor: tones[tone].strong }]}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

/** `onList(filter)` opens the pin list; `onSearch` opens it with the keyboard up. */
export function PlanToolbar({
  plan,
  counts,
  hideFinished,
  onHideFinished,
  onFloors,
  onList,
  onSearch,
  style,
}) {
  const { t } = useTranslation('plan');
  const { target } = useTheme();
  const [size, onLayout] = useLayoutSize();
  const hasWords = !size || size.width >= WIDTH_FOR_WORDS;
  return (
    <View style={[styles.bar, style]} onLayout={onLayout}>
      <Touchable
        aria-label={t('changeFloor', { floor: plan.floorLabel })}
        style={[styles.floor, { minHeight: target }]}
        onPress={onFloors}
      >
        {hasWords && <Icon name="layers-outline" color={colours.primary} />}
        <Text variant="title" numberOfLines={1} style={styles.floorLabel}>
          {plan.floorLabel}
        </Text>
        <Icon name="menu-down" color={colours.primary} />
      </Touchable>
      {counts.toCheck > 0 && (
        <Tool
          icon="map-marker-alert-outline"
          label={t('filter.toCheck')}
          count={counts.toCheck}
          tone="danger"
          hasWords={hasWords}
          onPress={() => onList('toCheck')}
        />
      )}
      <Tool
        icon="camera-outline"
        label={t('filter.awaitingAfter')}
        count={counts.awaitingAfter}
        tone="warning"
        hasWords={hasWords}
        onPress={() => onList('awaitingAfter')}
      />
      <Tool
        role="checkbox"
        aria-checked={hideFinished}
        icon="eye-off-outline"
        label={t('hideFinished')}
        isOn={hideFinished}
        hasWords={hasWords}
        onPress={() => onHideFinished(!hideFinished)}
      />
      <Tool icon="magnify" label={t('findPin')} onPress={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.surface,
  },
  floor: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: 'auto',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: sizes.radius,
    backgroundColor: colours.selected,
  },
  floorLabel: { flexShrink: 1, color: colours.primaryDark },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
  },
  on: { backgroundColor: colours.primary, borderColor: colours.primary },
  count: {
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 13,
    overflow: 'hidden',
    textAlign: 'center',
    color: colours.onPrimary,
  },
});
