import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '../../themes/theme';
import { PIN_ICON_SIZE, PinIcon } from '../atoms/PinIcon';
import { StoredImage } from '../atoms/StoredImage';

// At this size a room and its number fit in a small preview, on a large sheet or a small one.
const LONG_SIDE = 2400;
const MIDDLE = PIN_ICON_SIZE / 2;

/** A still close-up of `plan`, centred on `pin`. `style` gives it its size. */
export function PinPreview({ plan, pin, openFile, style }) {
  const { t } = useTranslation('plan');
  const scale = Math.min(1, LONG_SIDE / Math.max(plan.widthPx, plan.heightPx));
  const width = plan.widthPx * scale;
  const height = plan.heightPx * scale;
  return (
    <View
      role="img"
      aria-label={t('pinPreview', { floor: plan.floorLabel })}
      style={[styles.window, style]}
    >
      <View style={styles.centre}>
        <StoredImage
          url={plan.imageUrl}
          openFile={openFile}
          contentFit="fill"
          style={[
            styles.plan,
            { width, height, left: MIDDLE - pin.x * width, top: MIDDLE - pin.y * height },
          ]}
        />
        <View>
          <PinIcon pin={pin} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
    backgroundColor: colours.background,
  },
  centre: { width: PIN_ICON_SIZE, height: PIN_ICON_SIZE, pointerEvents: 'none' },
  plan: { position: 'absolute' },
});
