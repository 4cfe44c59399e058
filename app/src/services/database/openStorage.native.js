import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createConnection } from './connection.js';
import { createDocumentFiles } from './documentFiles.js';

export async function openStorage({ database }) {
  const sqlite = await openDatabaseAsync(`${database}.db`);
  await sqlite.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  return {
    connection: createConnection(sqlite),
    fileStore: createDocumentFiles({ Directory, File, Paths }, `files-${database}`),
    persisted: Promise.resolve(true),
  };
}
