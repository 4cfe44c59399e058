import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

/** The same store as `diskFiles`, held in memory. `keys()` lets a test see what it holds. */
export function memoryFiles() {
  const stored = new Map();
  return {
    async put(key, data) {
      stored.set(key, data instanceof Uint8Array ? Buffer.from(data) : await buffer(data));
    },
    read: async (key) => stored.get(key) ?? null,
    async open(key) {
      const data = stored.get(key);
      return data
        ? { bytes: data.length, stream: Readable.from(data, { objectMode: false }) }
        : null;
    },
    async remove(key) {
      stored.delete(key);
    },
    keys: () => [...stored.keys()],
  };
}
