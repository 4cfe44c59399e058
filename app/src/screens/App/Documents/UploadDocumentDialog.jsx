import { documentSchema } from '@bmf/rules/officeSchemas';
import { DOCUMENT_CATEGORIES } from '@bmf/rules/vocabulary';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/atoms/Text';
import { FormField, FormText } from '../../../components/molecules/Form';
import { FormDialog } from '../../../components/molecules/FormDialog';
import { Progress } from '../../../components/molecules/Progress';
import { SelectField } from '../../../components/molecules/SelectField';
import { useDocumentUpload } from '../../../hooks/documents/useDocuments';
import { withoutExtension } from '../../../utils/fileName';
import { formatBytes } from '../../../utils/format';

export function UploadDocumentDialog({ buildingId, file, onClose }) {
  const { t } = useTranslation('portal');
  const upload = useDocumentUpload(file);
  return (
    <FormDialog
      keepsTyping
      title={t('documents.upload')}
      schema={documentSchema}
      initialValues={{ buildingId, title: withoutExtension(file.name), category: '' }}
      submit={{ label: t('documents.uploadAction'), icon: 'upload' }}
      onSubmit={upload.submit}
      onClose={onClose}
    >
      <Text muted>{file.size ? `${file.name} · ${formatBytes(file.size)}` : file.name}</Text>
      <FormText name="title" label={t('documents.title')} />
      <FormField
        as={SelectField}
        name="category"
        label={t('documents.category')}
        options={DOCUMENT_CATEGORIES.map((value) => ({
          value,
          label: t(`documents.categories.${value}`),
        }))}
      />
      {upload.isPending && <Progress label={t('documents.uploading')} value={upload.progress} />}
    </FormDialog>
  );
}
