import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';
import { declaredBytes, readUpload } from '../http/bodies.js';
import { borrowBuffer, BUFFER_BYTES, giveBack } from './buffers.js';
import { withUploadOnDisk } from './withUpload.js';

const inUsualLane = pLimit(8);
const inLargeLane = pLimit(2);

async function withUploadIn(buffer, request, form, work) {
  async function copy(stream) {
    let size = 0;
    await finished(stream.on('data', (chunk) => (size += chunk.copy(buffer, size))));
    return size;
  }
  try {
    const { fields, size } = await readUpload(request, form, copy);
    return await work({ fields, bytes: buffer.subarray(0, size) });
  } finally {
    giveBack(buffer);
  }
}

/**
 * Receives an upload, and gives `work` its `fields` and its `bytes`, which last only as long as
 * `work` does. Those that find no buffer arrive on disk and take turns in memory, so that memory
 * is bounded and a stalled sender holds up no other.
 */
export async function withUploadedBytes(request, form, work) {
  const buffer = declaredBytes(request) <= BUFFER_BYTES && (await borrowBuffer());
  if (buffer) return withUploadIn(buffer, request, form, work);
  return withUploadOnDisk(request, form, ({ fields, path, size }) => {
    const inLane = size <= BUFFER_BYTES ? inUsualLane : inLargeLane;
    return inLane(async () => work({ fields, bytes: await readFile(path) }));
  });
}
