import { Problem } from '../http/problems.js';
import { storeFile } from './originals.js';

/**
 * Stores files with `store(put)`, then hands its result to the write `record`. If storing fails or
 * the write is refused, the files go again. After any other failure they stay, since a commit that
 * lost its connection may have happened.
 */
export async function storing(files, store, record) {
  const keys = [];
  let isRecording = false;
  try {
    const stored = await store((key, data) => {
      keys.push(key);
      return storeFile(files, key, data);
    });
    isRecording = true;
    return await record(stored);
  } catch (error) {
    if (!isRecording || error instanceof Problem) for (const key of keys) await files.remove(key);
    throw error;
  }
}
