import { MEGABYTE } from '@bmf/rules/limits';
import { LRUCache } from 'lru-cache';
import { holdBytes } from '../services/media/holdBytes';

/** What the screens of every role share, read from the API. Technicians get it from the tablet. */
export function createApiRepositories(api) {
  // In memory and for this sign-in only: a cache on disk would outlive it.
  const recentFiles = new LRUCache({
    maxSize: 12 * MEGABYTE,
    sizeCalculation: (bytes) => bytes.length || 1,
  });
  return {
    projects: { get: (id) => api.get(`/projects/${id}`) },
    entries: {
      get: (id) => api.get(`/entries/${id}`),
      list: (projectId, filters) =>
        api.get(`/projects/${projectId}/entries`, { ...filters, order: 'newest' }),
      pins: async (projectId) => (await api.get(`/projects/${projectId}/pins`)).items,
    },
    files: {
      async open(url, options) {
        const bytes = recentFiles.get(url) ?? (await api.download(url, options));
        recentFiles.set(url, bytes);
        return holdBytes(bytes);
      },
    },
  };
}
