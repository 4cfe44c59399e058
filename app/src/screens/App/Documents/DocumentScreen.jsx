import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Page } from '../../../components/molecules/Page';
import { Progress } from '../../../components/molecules/Progress';
import { QueryState } from '../../../components/molecules/QueryState';
import { HeaderButton } from '../../../components/organisms/Header';
import { PdfViewer } from '../../../components/organisms/PdfViewer';
import { PictureViewer } from '../../../components/organisms/PictureViewer';
import { useDocument } from '../../../hooks/documents/useDocument';
import { Screen } from '../../../navigation/Screen';
import { errorMessage } from '../../../utils/errors';

function Viewer({ document, file, onSave }) {
  const { t } = useTranslation('portal');
  const [failure, setFailure] = useState(null);
  if (file.error) {
    return (
      <EmptyState icon="cloud-alert" title={t('couldNotLoad')} message={errorMessage(file.error)} />
    );
  }
  if (!file.uri) {
    return (
      <Page narrow>
        <Progress label={t('viewer.fetching')} value={file.progress} />
      </Page>
    );
  }
  if (failure) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t('viewer.cannotShow')}
        message={t('viewer.cannotShowHint')}
      >
        <Button label={t('viewer.download')} icon="download" onPress={onSave} />
      </EmptyState>
    );
  }
  return document.mimeType === 'application/pdf' ? (
    <PdfViewer uri={file.uri} onError={setFailure} />
  ) : (
    <PictureViewer uri={file.uri} alt={document.title} onError={setFailure} />
  );
}

export default function DocumentScreen({ route }) {
  const { t } = useTranslation('portal');
  const { query, file, save } = useDocument(route.params.documentId);
  return (
    <Screen
      title={query.data?.title ?? t('viewer.title')}
      subtitle={query.data && t(`documents.categories.${query.data.category}`)}
      actions={
        file.uri && <HeaderButton icon="download" label={t('viewer.download')} onPress={save} />
      }
    >
      <QueryState query={query}>
        {(document) => <Viewer key={document.id} document={document} file={file} onSave={save} />}
      </QueryState>
    </Screen>
  );
}
