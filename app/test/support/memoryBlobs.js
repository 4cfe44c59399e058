/** Stands in for a browser's IndexedDB. It shares `disk`'s room and its hook ahead of each change. */
export function createMemoryBlobs(disk) {
  const blobs = new Map();
  return {
    get: async (paths) => paths.map((path) => blobs.get(path)),
    async put(path, blob) {
      disk.beforeChange();
      if (blob.size > disk.capacity) throw new DOMException('Full', 'QuotaExceededError');
      blobs.set(path, blob);
    },
    async remove(paths) {
      disk.beforeChange();
      for (const path of paths) blobs.delete(path);
    },
  };
}
