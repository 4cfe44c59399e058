import { createHash, subtle } from 'node:crypto';
import { preparedInsert } from '../database/prepared.js';

/** Hashes off the event loop. */
export const sha256Of = async (data) =>
  Buffer.from(await subtle.digest('SHA-256', data)).toString('hex');

/** Stores a Buffer or a stream durably, and gives the `{ key, sha256, bytes }` to record. */
export async function storeFile(files, key, data) {
  if (data instanceof Uint8Array) {
    await files.put(key, data);
    return { key, sha256: await sha256Of(data), bytes: data.length };
  }
  const hash = createHash('sha256');
  let bytes = 0;
  async function* measured() {
    for await (const chunk of data) {
      hash.update(chunk);
      bytes += chunk.length;
      yield chunk;
    }
  }
  await files.put(key, measured());
  return { key, sha256: hash.digest('hex'), bytes };
}

/**
 * Lists a stored file for backups, in the write that first refers to it:
 * `recordFile(tx, { key, sha256, bytes, buildingId? })`.
 */
export const recordFile = preparedInsert('files', ['key', 'sha256', 'bytes', 'buildingId']);

/** Answers with a stored file. One that a record names but the store lacks is a fault. */
export async function sendFile(reply, key, contentType) {
  const file = await reply.server.files.open(key);
  if (!file) throw new Error(`The file ${key} is missing from the file store`);
  return reply.type(contentType).header('content-length', file.bytes).send(file.stream);
}
