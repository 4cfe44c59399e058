import { diskFiles } from '../files/diskFiles.js';

// Written last, so a folder without it is a backup that never finished.
const MANIFEST = 'backup.json';

export const writeManifest = (folder, manifest) =>
  diskFiles(folder).put(MANIFEST, Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`));

export async function readManifest(folder) {
  const bytes = await diskFiles(folder).read(MANIFEST);
  if (!bytes) throw new Error(`${folder} is not a finished backup: it has no ${MANIFEST}.`);
  try {
    return JSON.parse(bytes);
  } catch (cause) {
    throw new Error(`The backup's ${MANIFEST} is damaged.`, { cause });
  }
}
