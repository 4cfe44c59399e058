import { useCallback, useState } from 'react';
import { useApi } from '../../context/AccountContext';
import { documentRepository } from '../../repositories/documentRepository';
import { showError } from '../../utils/toast';
import { useOpenFile } from '../../utils/useOpenFile';
import { useLiveQuery } from '../useLiveQuery';

/** A document's record, and its `file` as `{ uri, error, progress }`, held while on screen. */
export function useDocument(documentId) {
  const api = useApi();
  const documents = documentRepository(api);
  const query = useLiveQuery(['documents', documentId], () => documents.get(documentId), {
    refetchInterval: false,
  });
  const [progress, setProgress] = useState(0);
  const open = useCallback(
    (url, { signal }) =>
      documentRepository(api).open(url, {
        signal,
        onProgress: ({ loaded, total }) => setProgress(loaded / total),
      }),
    [api],
  );
  const file = useOpenFile(query.data?.fileUrl, open);
  const save = () => documents.save(file.uri, query.data).catch(showError);
  return { query, file: { ...file, progress }, save };
}
