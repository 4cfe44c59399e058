import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a copy of the file at `uri` to the share sheet, which can also save it. */
export async function saveFile(uri, { name, mimeType }) {
  // Android's receiver may read a copy after the sheet has closed, so it stays until the next.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, name);
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}
