import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { DocumentCard } from '../../../components/organisms/DocumentCard';
import { RecordList } from '../../../components/organisms/RecordList';
import { useUser } from '../../../context/SessionContext';
import { useDocuments } from '../../../hooks/documents/useDocuments';
import { UploadDocumentDialog } from '../Documents/UploadDocumentDialog';

/** A building's documents. A planner also uploads and deletes them. */
export function DocumentsTab({ buildingId }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const isPlanner = useUser().role === 'planner';
  const { query, pick, remove } = useDocuments(buildingId);
  const { confirm, confirmation } = useConfirm();
  const [file, setFile] = useState(null);

  async function askToDelete({ id, title }) {
    const isSure = await confirm({
      title: t('documents.deleteTitle', { title }),
      message: t('documents.deleteMessage'),
      label: t('delete'),
      icon: 'delete',
      tone: 'danger',
    });
    if (isSure) await remove.run(id);
  }

  const upload = {
    label: t('documents.upload'),
    icon: 'upload',
    onPress: async () => setFile(await pick()),
  };
  return (
    <>
      <RecordList
        add={isPlanner && upload}
        hint={t('documents.hint')}
        query={query}
        empty={{
          icon: 'file-document-outline',
          title: t('documents.empty'),
          message: t(isPlanner ? 'documents.emptyHintPlanner' : 'documents.emptyHint'),
        }}
        renderCard={(document) => (
          <DocumentCard
            document={document}
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
            onDelete={isPlanner ? () => askToDelete(document) : undefined}
          />
        )}
      />
      {file && (
        <UploadDocumentDialog buildingId={buildingId} file={file} onClose={() => setFile(null)} />
      )}
      {confirmation}
    </>
  );
}
