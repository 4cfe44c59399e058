import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';
import { declaredBytes, readUpload } from '../http/bodies.js';
import { borrowBuffer, BUFFER_BYTES, giveBack } from './buffers.js';
import { withUploadOnDisk } from './withUpload.js';

const inUsualLane = pLimit(8);
const inLargeLane = pLimit(2);

function withBytesOf(buffer, files) {
  let end = 0;
  return files.map((file) => ({ ...file, bytes: buffer.subarray(end, (end += file.size)) }));
}

async function withUploadIn(buffer, request, form, work) {
  let end = 0;
  async function copy(stream) {
    const start = end;
    await finished(stream.on('data', (chunk) => (end += chunk.copy(buffer, end))));
    return end - start;
  }
  try {
    return await work(withBytesOf(buffer, await readUpload(request, form, copy)));
  } finally {
    giveBack(buffer);
  }
}

/**
 * Receives an upload, and gives `work` its files with their `bytes`, which last only as long as
 * `work` does. Those that find no buffer arrive on disk and take turns in memory, so that memory
 * is bounded and a stalled sender holds up no other.
 */
export async function withUploadedBytes(request, form, work) {
  const buffer = declaredBytes(request) <= BUFFER_BYTES && (await borrowBuffer());
  if (buffer) return withUploadIn(buffer, request, form, work);
  return withUploadOnDisk(request, form, ({ files, path }) => {
    const size = files.reduce((sum, file) => sum + file.size, 0);
    const inLane = size <= BUFFER_BYTES ? inUsualLane : inLargeLane;
    return inLane(async () => work(withBytesOf(await readFile(path), files)));
  });
}
