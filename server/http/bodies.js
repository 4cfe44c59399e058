import { finished } from 'node:stream';
import { LIMITS, MEGABYTE } from '#rules/limits';
import { valid } from './input.js';
import { Problem, invalid, tooLarge } from './problems.js';

// What a multipart body may hold beside its file.
const FORM_BYTES = MEGABYTE;
const FORM_LIMITS = { files: 1, fields: 30, fieldSize: 16 * 1024 };

/** NaN for a body of unknown length. */
export const declaredBytes = (request) => Number(request.headers['content-length']);

const declaresMoreThan = (request, fileBytes) => declaredBytes(request) > fileBytes + FORM_BYTES;

const unreadable = (message) => new Problem('unreadable_request', { message });

const cutShort = () => unreadable('The upload was cut short, or is not a form with one file');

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

async function readParts(request, { maxBytes, what, receive }) {
  // The parser would wait for ever for a sender who has already gone.
  if (request.raw.destroyed) throw cutShort();
  const fields = {};
  let file;
  try {
    for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
        continue;
      }
      // The parser would read an oversized file to its end before saying so.
      part.file.on('limit', () => part.file.destroy(tooLarge(what, maxBytes)));
      file = { name: part.fieldname, size: await receive(part.file) };
    }
  } catch (error) {
    // A failed write is the server's fault, and a full disk must be named as one.
    if (error instanceof Problem || ['open', 'write'].includes(error.syscall)) throw error;
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(what, maxBytes);
    throw cutShort();
  }
  return { fields, file };
}

/**
 * Reads a multipart body: its `fields`, checked by `schema`, and its file, whose stream `receive`
 * takes, giving its `size`. `what` names the file in the answer to one over `maxBytes`: "A photo".
 */
export async function readUpload(request, { schema, maxBytes, what }, receive) {
  if (!request.isMultipart()) throw invalid({ file: 'Send the file as multipart/form-data' });
  if (declaresMoreThan(request, maxBytes)) throw tooLarge(what, maxBytes);
  const { fields, file } = await readParts(request, { maxBytes, what, receive });
  const checked = schema ? valid(schema, fields) : {};
  if (file?.name !== 'file') throw invalid({ file: 'Choose a file' });
  if (file.size === 0) throw invalid({ file: 'The file is empty' });
  return { fields: checked, size: file.size };
}
