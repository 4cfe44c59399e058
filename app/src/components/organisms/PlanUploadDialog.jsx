import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../themes/theme';
import { formatBytes } from '../../utils/format';
import { useUnloadGuard } from '../../utils/useUnloadGuard';
import { Button } from '../atoms/Button';
import { IconButton } from '../atoms/IconButton';
import { Pill } from '../atoms/Pill';
import { Text } from '../atoms/Text';
import { TextField } from '../atoms/TextField';
import { Dialog } from '../molecules/Dialog';
import { Notice } from '../molecules/Notice';
import { PlanProgress } from '../molecules/PlanProgress';

function UploadRow({ row, uploads }) {
  const { t } = useTranslation('plan');
  const { id, file, plan } = row;
  return (
    <View testID="plan-upload" role="group" aria-label={file.name} style={styles.row}>
      <View style={styles.line}>
        <Text variant="note" muted numberOfLines={1} style={styles.fill}>
          {`${file.name} · ${formatBytes(file.size)}`}
        </Text>
        {plan && <Pill quiet tone="success" icon="check-circle" label={t('upload.uploaded')} />}
      </View>
      {plan || uploads.isSending ? (
        <Text variant="title">{row.floorLabel}</Text>
      ) : (
        <View style={styles.line}>
          <TextField
            label={t('upload.floorLabel')}
            value={row.floorLabel}
            error={row.labelError}
            onChangeText={(typed) => uploads.relabel(id, typed)}
            style={styles.fill}
          />
          <IconButton
            icon="delete-outline"
            label={t('upload.drop', { name: file.name })}
            onPress={() => uploads.drop(id)}
          />
        </View>
      )}
      {row.progress !== undefined && <PlanProgress progress={row.progress} />}
      {Boolean(row.error) && <Notice tone="danger" message={row.error} />}
      {plan?.pageCount > 1 && <Notice message={t('upload.firstPage', { count: plan.pageCount })} />}
    </View>
  );
}

/** `uploads` is usePlanUploads' batch. */
export function PlanUploadDialog({ uploads, onClose, children }) {
  const { t } = useTranslation('plan');
  const count = uploads.rows.filter((row) => !row.plan).length;
  useUnloadGuard(count > 0);
  const actions =
    count === 0 ? (
      <Button icon="check" label={t('upload.finish')} onPress={onClose} />
    ) : (
      <>
        <Button mode="outlined" label={t('cancel')} onPress={onClose} />
        <Button
          icon="upload"
          label={t('upload.send', { count })}
          loading={uploads.isSending}
          onPress={uploads.send}
        />
      </>
    );
  return (
    <Dialog title={t('upload.title')} actions={actions} onClose={onClose}>
      {uploads.rows.map((row) => (
        <UploadRow key={row.id} row={row} uploads={uploads} />
      ))}
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colours.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
