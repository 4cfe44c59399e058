/**
 * The file store of a tablet: a folder in document storage, which the system never purges.
 * Callers hold relative paths only, since iOS moves that storage when the app is updated.
 */
export function createDocumentFiles({ Directory, File, Paths }, folder) {
  const fileAt = (path) => new File(Paths.document, folder, path);
  const partialAt = (path) => fileAt(`${path}.part`);
  const isWhole = (file) => file.exists && file.size > 0;
  new Directory(Paths.document, folder).create({ intermediates: true, idempotent: true });

  return {
    async write(path, bytes) {
      const partial = partialAt(path);
      partial.create({ overwrite: true });
      partial.write(bytes);
      await partial.move(fileAt(path), { overwrite: true });
    },

    missing: async (paths) => paths.filter((path) => !isWhole(fileAt(path))),

    async open(path) {
      const file = fileAt(path);
      return isWhole(file) ? { uri: file.uri, release() {} } : null;
    },

    async uploadPart(path) {
      const file = fileAt(path);
      return isWhole(file) ? { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } : null;
    },

    async remove(paths) {
      for (const file of paths.flatMap((path) => [fileAt(path), partialAt(path)])) {
        if (file.exists) file.delete();
      }
    },

    freeBytes: async () => Paths.availableDiskSpace,
  };
}
