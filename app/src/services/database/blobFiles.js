import { createFormatOneFiles } from './formatOneFiles.js';

/**
 * The file store of a browser. `blobs` keeps each file as a Blob on disk, which the browser shows
 * and uploads without the bytes passing through the page. `storage` is a StorageManager.
 */
export function createBlobFiles({ blobs, connection, storage }) {
  const formatOne = createFormatOneFiles(connection);

  async function read(path) {
    const [blob] = await blobs.get([path]);
    return blob?.size > 0 ? blob : formatOne.read(path);
  }

  return {
    write: (path, bytes) => blobs.put(path, new Blob([bytes])),

    async missing(paths) {
      const found = await blobs.get(paths);
      return formatOne.missing(paths.filter((path, index) => !found[index]?.size));
    },

    async open(path) {
      const blob = await read(path);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    // As it was read: Chromium has been seen to end a page that slices or wraps a stored Blob.
    uploadPart: read,

    async remove(paths) {
      await blobs.remove(paths);
      await formatOne.remove(paths);
    },

    async freeBytes() {
      const { quota, usage } = await storage.estimate();
      return quota - usage;
    },
  };
}
