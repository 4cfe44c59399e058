import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.cache, 'on-screen');
// Whatever is here at launch was left by a run that was killed.
if (folder.exists) folder.delete();

/** Gives downloaded bytes an address until `release`. */
export async function holdBytes(bytes) {
  const file = new File(folder, randomUUID());
  file.create({ intermediates: true });
  file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}
