import { Directory, File, Paths } from 'expo-file-system';

// The picker leaves its file in the cache, which the system may empty at any time.
const folder = () => new Directory(Paths.document, 'originals');
const fileOf = (id) => new File(folder(), id);

/** A picture as it came from the picker, held from then until its photo is staged. */
export const originals = {
  async keep(id, asset) {
    folder().create({ idempotent: true });
    await new File(asset.uri).move(fileOf(id));
  },

  /** Gives `{ file, uri, release() }`, or null if nothing was kept. */
  async open(id) {
    const file = fileOf(id);
    return file.exists ? { file, uri: file.uri, release() {} } : null;
  },

  async drop(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
