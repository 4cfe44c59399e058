import { Directory, File, Paths } from 'expo-file-system';

// Whose databases this device holds, readable without opening any of them.
const folder = () => new Directory(Paths.document, 'register');

export function readRegister() {
  if (!folder().exists) return [];
  return folder()
    .list()
    .filter((file) => file.name.endsWith('.json') && file.size > 0)
    .map((file) => JSON.parse(file.textSync()));
}

export function writeRecord(record) {
  const partial = new File(folder(), `${record.database}.part`);
  partial.create({ intermediates: true, overwrite: true });
  partial.write(JSON.stringify(record));
  partial.moveSync(new File(folder(), `${record.database}.json`), { overwrite: true });
}
