import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '#rules/limits';
import { readUpload } from '../http/bodies.js';
import { fileKind } from '../pictures/fileKind.js';
import { refusal } from '../pictures/refusals.js';

/** A file's chunks. It is opened only when read, so a store that fails first leaves nothing open. */
export async function* contentOf(path) {
  yield* createReadStream(path);
}

/** Receives a plan or a document into a temporary file, which lasts as long as `work` does. */
export async function withUpload(request, { schema, what }, work) {
  const folder = await mkdtemp(join(tmpdir(), 'bmf-upload-'));
  try {
    const path = join(folder, 'file');
    const maxBytes = LIMITS.planOrDocumentBytes;
    const { fields } = await readUpload(request, { schema, maxBytes, what, saveTo: path });
    const kind = await fileKind(path);
    if (!kind) throw refusal('not_pdf_or_picture');
    return await work({ fields, path, kind });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
