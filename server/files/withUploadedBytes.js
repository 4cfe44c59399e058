import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';
import { MEGABYTE } from '#rules/limits';
import { declaredBytes, readUpload } from '../http/bodies.js';
import { withUploadOnDisk } from './withUpload.js';

// Buffers are used again, since a new one for each photo sets off a full garbage collection ten
// times a second. One holds a photo in the app's form; pages that none has reached take no memory.
const BUFFER_BYTES = 2 * MEGABYTE;
export const BUFFER_COUNT = 32;
const freeBuffers = Array.from({ length: BUFFER_COUNT }, () =>
  Buffer.allocUnsafeSlow(BUFFER_BYTES),
);

const inUsualLane = pLimit(16);
const inLargeLane = pLimit(2);

async function withFreeBuffer(request, form, work) {
  const buffer = freeBuffers.pop();
  async function copy(stream) {
    let size = 0;
    await finished(stream.on('data', (chunk) => (size += chunk.copy(buffer, size))));
    return size;
  }
  try {
    const { fields, size } = await readUpload(request, form, copy);
    return await work({ fields, bytes: buffer.subarray(0, size) });
  } finally {
    freeBuffers.push(buffer);
  }
}

/**
 * Receives an upload, and gives `work` its `fields` and its `bytes`, which last only as long as
 * `work` does. Those that find no buffer arrive on disk and take turns in memory, so that memory
 * is bounded and a stalled sender holds up no other.
 */
export function withUploadedBytes(request, form, work) {
  if (freeBuffers.length > 0 && declaredBytes(request) <= BUFFER_BYTES) {
    return withFreeBuffer(request, form, work);
  }
  return withUploadOnDisk(request, form, ({ fields, path, size }) => {
    const inLane = size <= BUFFER_BYTES ? inUsualLane : inLargeLane;
    return inLane(async () => work({ fields, bytes: await readFile(path) }));
  });
}
