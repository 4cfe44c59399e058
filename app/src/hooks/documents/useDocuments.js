import { LIMITS } from '@bmf/rules/limits';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/AccountContext';
import { documentRepository } from '../../repositories/documentRepository';
import { formatBytes } from '../../utils/format';
import { showError } from '../../utils/toast';
import { useAction } from '../useAction';
import { usePagedQuery } from '../usePagedQuery';

export function useDocuments(buildingId) {
  const { t } = useTranslation('portal');
  const documents = documentRepository(useApi());

  /** The chosen file, or nothing if there is none that can go up. */
  async function pick() {
    try {
      const file = await documents.pick();
      if (!(file?.size > LIMITS.planOrDocumentBytes)) return file;
      const [size, limit] = [file.size, LIMITS.planOrDocumentBytes].map(formatBytes);
      throw new Error(t('documents.tooLarge', { name: file.name, size, limit }));
    } catch (error) {
      return showError(error);
    }
  }

  return {
    query: usePagedQuery(['documents', { buildingId }], (after) =>
      documents.list(buildingId, after),
    ),
    remove: useAction(documents.remove, { success: t('documents.deleted') }),
    pick,
  };
}

/** `progress` runs from 0 to 1 while `file` goes up. Unmounting stops the upload. */
export function useDocumentUpload(file) {
  const { t } = useTranslation('portal');
  const documents = documentRepository(useApi());
  const [progress, setProgress] = useState(0);
  const sending = useRef(null);
  useEffect(() => () => sending.current?.abort(), []);
  const upload = useAction(
    (fields) => {
      sending.current = new AbortController();
      setProgress(0);
      const options = { onProgress: setProgress, signal: sending.current.signal };
      return documents.upload(fields, file, options);
    },
    { success: t('documents.uploaded') },
  );
  return { ...upload, progress };
}
