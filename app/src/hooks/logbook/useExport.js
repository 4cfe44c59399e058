import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/AccountContext';
import { logbookRepository } from '../../repositories/logbookRepository';
import { showError } from '../../utils/toast';
import { useAction } from '../useAction';

// The server's size is an estimate, so the bar must not fill before the file has ended.
const NEARLY_DONE = 0.97;

const progressOf = ({ loaded, total, headers }) =>
  Math.min(NEARLY_DONE, loaded / (total ?? Number(headers['x-bmf-expected-bytes'])));

/** One export at a time. `job` is `{ kind, loaded?, progress?, cancel? }` while one runs. */
export function useExport(filters) {
  const { t } = useTranslation('portal');
  const logbook = logbookRepository(useApi());
  const [download, setDownload] = useState(null);
  const running = useRef(null);
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  async function save(kind, project) {
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (event) =>
      setDownload({ kind, cancel, loaded: event.loaded, progress: progressOf(event) });
    setDownload({ kind, cancel });
    try {
      await logbook.export(kind, project, filters, { signal, onProgress });
    } catch (error) {
      if (!signal.aborted) showError(error);
    } finally {
      setDownload(null);
    }
  }

  const filing = useAction((project) => logbook.fileReport(project, filters), {
    success: t('export.filed'),
  });
  return { job: filing.isPending ? { kind: 'file' } : download, save, file: filing.run };
}
