import { finished } from 'node:stream';
import { LIMITS, MEGABYTE } from '#rules/limits';
import { valid } from './input.js';
import { Problem, invalid, tooLarge } from './problems.js';

// What a multipart body may hold beside its files.
const FORM_BYTES = MEGABYTE;
const FORM_LIMITS = { fields: 30, fieldSize: 16 * 1024 };

/** NaN for a body of unknown length. */
export const declaredBytes = (request) => Number(request.headers['content-length']);

const declaresMoreThan = (request, fileBytes) => declaredBytes(request) > fileBytes + FORM_BYTES;

const unreadable = (message) => new Problem('unreadable_request', { message });

const cutShort = () => unreadable('The upload was cut short, or has too many files or fields');

/** Reads every body but a multipart one as JSON. An empty body is an empty object. */
export function parseBodies(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => {
    let body;
    try {
      body = bytes.length === 0 ? {} : JSON.parse(bytes);
    } catch {
      throw unreadable('The body is not valid JSON');
    }
    if (Array.isArray(body) || typeof body !== 'object' || body === null) {
      throw unreadable('The body must be a JSON object');
    }
    return body;
  });
}

/** Reads and drops what is left of a body. Resolves at its end, or once it is past every limit. */
export function discardBody(request) {
  const { raw } = request;
  if (raw.complete || raw.readableEnded || raw.destroyed) return Promise.resolve();
  return new Promise((resolve) => {
    let allowance = LIMITS.planOrDocumentBytes + FORM_BYTES;
    if (declaresMoreThan(request, LIMITS.planOrDocumentBytes)) resolve();
    finished(raw, () => resolve());
    raw.unpipe();
    raw.on('data', (chunk) => {
      allowance -= chunk.length;
      if (allowance < 0) resolve();
    });
    raw.resume();
  });
}

async function readParts(request, { maxBytes, what, fileNames }, receive) {
  // The parser would wait for ever for a sender who has already gone.
  if (request.raw.destroyed) throw cutShort();
  const files = fileNames.map(() => ({ fields: {} }));
  const limits = { ...FORM_LIMITS, files: files.length, fileSize: maxBytes };
  let received = 0;
  try {
    for await (const part of request.parts({ limits })) {
      const file = files[received] ?? files.at(-1);
      if (part.type === 'field') {
        file.fields[part.fieldname] = part.value;
        continue;
      }
      // The parser would read an oversized file to its end before saying so.
      part.file.on('limit', () => part.file.destroy(tooLarge(what, maxBytes)));
      Object.assign(file, { name: part.fieldname, size: await receive(part.file) });
      received += 1;
    }
  } catch (error) {
    // A failed write is the server's fault, and a full disk must be named as one.
    if (error instanceof Problem || ['open', 'write'].includes(error.syscall)) throw error;
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(what, maxBytes);
    throw cutShort();
  }
  return files;
}

/**
 * Reads a multipart body with the files `fileNames`, each after its own fields. `receive` takes
 * each file's stream in turn, and gives its size. Resolves to a list of `{ name, size, fields }`,
 * checked by `schema`. `what` names a file in the answer to one over `maxBytes`, as in "A photo".
 */
export async function readUpload(request, form, receive) {
  const { schema, maxBytes, what, fileNames = ['file'] } = form;
  if (!request.isMultipart()) throw invalid({ file: 'Send the file as multipart/form-data' });
  if (declaresMoreThan(request, maxBytes * fileNames.length)) throw tooLarge(what, maxBytes);
  const files = await readParts(request, { ...form, fileNames }, receive);
  return files.map(({ name, size, fields }, index) => {
    const checked = schema ? valid(schema, fields) : {};
    if (name !== fileNames[index]) throw invalid({ [fileNames[index]]: 'Choose a file' });
    if (size === 0) throw invalid({ [name]: 'The file is empty' });
    return { name, size, fields: checked };
  });
}
