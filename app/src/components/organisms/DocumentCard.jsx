import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, tones } from '../../themes/theme';
import { formatDateTime } from '../../utils/format';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Pill } from '../atoms/Pill';
import { StatusCard } from '../molecules/StatusCard';

export function DocumentCard({ document, onPress, onDelete }) {
  const { t } = useTranslation('portal');
  const isPdf = document.mimeType === 'application/pdf';
  return (
    <StatusCard
      testID="document-card"
      title={document.title}
      marks={<Pill tone="info" label={t(`documents.categories.${document.category}`)} />}
      date={formatDateTime(document.uploadedAt)}
      media={
        <View
          role="img"
          aria-label={t(isPdf ? 'documents.pdf' : 'documents.picture')}
          style={styles.kind}
        >
          <Icon name={isPdf ? 'file-pdf-box' : 'image-outline'} size={32} color={colours.primary} />
        </View>
      }
      trailing={
        onDelete && (
          <IconButton
            icon="delete-outline"
            color={tones.danger.strong}
            label={t('documents.deleteOne', { title: document.title })}
            onPress={onDelete}
          />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  kind: {
    width: sizes.gloveTarget,
    height: sizes.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colours.selected,
  },
});
