import { useEffect, useState } from 'react';

const RETRY_MS = 15_000;

/** Holds a stored file open while it is on screen. Gives `{ uri }`, `{ error }` or neither yet. */
export function useOpenFile(url, openFile) {
  const [opened, setOpened] = useState({});
  useEffect(() => {
    if (!url) return undefined;
    const leaving = new AbortController();
    let file;
    let retry;
    const open = async () => {
      try {
        file = await openFile(url, { signal: leaving.signal });
        if (leaving.signal.aborted) file.release();
        else setOpened({ url, uri: file.uri });
      } catch (error) {
        if (leaving.signal.aborted) return;
        setOpened({ url, error });
        retry = setTimeout(open, RETRY_MS);
      }
    };
    open();
    return () => {
      leaving.abort();
      clearTimeout(retry);
      file?.release();
      setOpened({});
    };
  }, [url, openFile]);
  return opened.url === url ? opened : {};
}
