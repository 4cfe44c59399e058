import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '#rules/limits';
import { readUpload } from '../http/bodies.js';
import { fileKind } from '../pictures/fileKind.js';
import { refusal } from '../pictures/refusals.js';

/** A file's chunks. It is opened only when read, so a store that fails first leaves nothing open. */
export async function* contentOf(path) {
  yield* createReadStream(path);
}

/** Receives an upload's `files`, end to end, at a temporary `path` that lasts as long as `work`. */
export async function withUploadOnDisk(request, form, work) {
  const path = join(tmpdir(), `bmf-upload-${randomUUID()}`);
  let flags = 'wx';
  async function save(stream) {
    const saved = createWriteStream(path, { flags, mode: 0o600 });
    flags = 'a';
    await pipeline(stream, saved);
    return saved.bytesWritten;
  }
  try {
    return await work({ files: await readUpload(request, form, save), path });
  } finally {
    await rm(path, { force: true });
  }
}

/** Receives a plan or a document, and tells `work` its `fields`, `path` and `kind`. */
export function withUpload(request, { schema, what }, work) {
  const form = { schema, what, maxBytes: LIMITS.planOrDocumentBytes };
  return withUploadOnDisk(request, form, async ({ files: [{ fields }], path }) => {
    const kind = await fileKind(path);
    if (!kind) throw refusal('not_pdf_or_picture');
    return work({ fields, path, kind });
  });
}
