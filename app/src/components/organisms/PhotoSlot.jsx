import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { EmptyFrame, PhotoFrame, ResizingFrame } from '../molecules/SlotFrame';

function Tool({ icon, text, label, disabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tool, disabled && styles.disabled]}
    >
      <Icon name={icon} color={colours.primary} />
      <Text variant="note" numberOfLines={1} style={styles.toolText}>
        {text}
      </Text>
    </Touchable>
  );
}

function Frame({ slot, photo, capture, isLocked, isCameraDenied, readOnly, openFile, on }) {
  const { t } = useTranslation('entry');
  const words = { slot: t(`slot.${slot}`) };
  if (capture?.step === 'resizing') {
    return <ResizingFrame slot={slot} previewUri={capture.previewUri} />;
  }
  if (capture?.step === 'failed') {
    return (
      <EmptyFrame
        look="failed"
        icon="alert-circle"
        title={t('photo.failed', words)}
        onPress={on.retry}
      />
    );
  }
  if (photo) {
    return (
      <PhotoFrame
        slot={slot}
        photo={photo}
        openFile={openFile}
        label={t('photo.view', words)}
        onPress={on.view}
      />
    );
  }
  if (readOnly) {
    return <EmptyFrame look="idle" icon="camera-outline" title={t('photo.missing', words)} />;
  }
  if (isLocked) {
    return <EmptyFrame look="idle" icon="lock-outline" title={t('photo.take', words)} />;
  }
  if (isCameraDenied) {
    return (
      <EmptyFrame
        look="denied"
        icon="camera-off-outline"
        title={t('photo.name', words)}
        message={t('camera.denied')}
        onPress={on.settings}
      />
    );
  }
  return (
    <EmptyFrame look="ready" icon="camera" title={t('photo.take', words)} onPress={on.camera} />
  );
}

function Tools({ slot, photo, capture, isLocked, isCameraDenied, on }) {
  const { t } = useTranslation('entry');
  const words = { slot: t(`slot.${slot}`) };
  if (capture?.step === 'failed') {
    return (
      <>
        <Tool icon="refresh" text={t('retry')} onPress={on.retry} />
        <Tool icon="delete-outline" text={t('discard')} onPress={on.abandon} />
      </>
    );
  }
  if (isLocked) {
    return (
      <Text variant="note" muted style={styles.why}>
        {t('photo.locked')}
      </Text>
    );
  }
  const disabled = capture?.step === 'resizing';
  return (
    <>
      {photo && (
        <Tool
          icon={isCameraDenied ? 'camera-off-outline' : 'camera-retake-outline'}
          text={t('photo.retakeShort')}
          label={t('photo.retake', words)}
          disabled={disabled}
          onPress={isCameraDenied ? on.settings : on.camera}
        />
      )}
      <Tool
        icon="image-multiple-outline"
        text={t('photo.library')}
        label={t('photo.choose', words)}
        disabled={disabled}
        onPress={on.library}
      />
      {photo && (
        <Tool
          icon="draw"
          text={t('photo.markShort')}
          label={t('photo.mark', words)}
          disabled={disabled}
          onPress={on.markUp}
        />
      )}
    </>
  );
}

/**
 * One of an entry's two photo slots. `capture` is a picture on its way into it. `on` holds what
 * its controls do: camera, library, settings, view, markUp, retry, abandon and, for After, remove.
 */
export function PhotoSlot(props) {
  const { t } = useTranslation('entry');
  const { photo, capture, readOnly, on } = props;
  const isRemovable = on.remove && photo && !capture && !readOnly;
  return (
    <View style={styles.slot}>
      <Frame {...props} />
      {isRemovable && (
        <Touchable aria-label={t('photo.remove')} onPress={on.remove} style={styles.remove}>
          <View style={styles.removeDisc}>
            <Icon name="delete-outline" size={22} color={colours.onPrimary} />
          </View>
        </Touchable>
      )}
      {!readOnly && (
        <View style={styles.tools}>
          <Tools {...props} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: colours.background,
  },
  tools: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.gloveTarget },
  why: { flex: 1, textAlign: 'center' },
  tool: {
    flex: 1,
    minHeight: sizes.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toolText: { color: colours.primary },
  disabled: { opacity: 0.35 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.gloveTarget,
    height: sizes.gloveTarget,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeDisc: { padding: 6, borderRadius: sizes.radius, backgroundColor: colours.scrim },
});
