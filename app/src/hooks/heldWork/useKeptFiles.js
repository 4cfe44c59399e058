import { useCallback, useEffect, useState } from 'react';
import { useRepositories } from '../../context/AccountContext';

/**
 * An `openFile` that opens each file once and keeps it until the screen closes. Many cards show
 * one plan, and each address of its own would be another copy decoded in memory.
 */
export function useKeptFiles() {
  const { files } = useRepositories();
  const [opened] = useState(() => new Map());
  useEffect(
    () => () => {
      // A file that failed to open has told its caller so, and has nothing to release.
      Promise.allSettled([...opened.values()].map(async (file) => (await file).release()));
      opened.clear();
    },
    [opened],
  );
  return useCallback(
    async (url) => {
      if (!opened.has(url)) opened.set(url, files.open(url));
      try {
        return { uri: (await opened.get(url)).uri, release() {} };
      } catch (error) {
        opened.delete(url);
        throw error;
      }
    },
    [files, opened],
  );
}
