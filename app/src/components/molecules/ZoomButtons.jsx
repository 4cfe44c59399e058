import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, shadow, sizes } from '../../themes/theme';
import { IconButton } from '../atoms/IconButton';

const STEP = 2;

/** A pinch is hard in gloves. Where room is short, `fitOnly` leaves out the steps. */
export function ZoomButtons({ viewport, fitOnly, style }) {
  const { t } = useTranslation('plan');
  return (
    <View style={[styles.buttons, style]}>
      {!fitOnly && (
        <IconButton icon="plus" label={t('zoomIn')} onPress={() => viewport.zoomBy(STEP)} />
      )}
      {!fitOnly && (
        <IconButton icon="minus" label={t('zoomOut')} onPress={() => viewport.zoomBy(1 / STEP)} />
      )}
      <IconButton icon="fit-to-screen-outline" label={t('fit')} onPress={viewport.fit} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
    backgroundColor: colours.surface,
    ...shadow,
  },
});
