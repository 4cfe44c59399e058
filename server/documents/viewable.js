import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { PLAN_FORM } from '#rules/limits';
import { contentOf } from '../files/withUpload.js';
import { measurePicture } from '../pictures/decode.js';
import { refusal } from '../pictures/refusals.js';
import { toJpeg } from '../pictures/toJpeg.js';

/** The kinds that every viewer shows, and so are kept byte for byte. */
export const FORMATS = {
  pdf: { mimeType: 'application/pdf', extension: 'pdf' },
  jpeg: { mimeType: 'image/jpeg', extension: 'jpg' },
  png: { mimeType: 'image/png', extension: 'png' },
  webp: { mimeType: 'image/webp', extension: 'webp' },
};

// Some writers pad a PDF after its end mark.
const PDF_TAIL_BYTES = 64 * 1024;
const CONVERTED = { sidePx: PLAN_FORM.detailSidePx, quality: 0.9 };
const TRIAL = { sidePx: 64, quality: 0.5 };

/** Looks only for the end mark, which a password does not hide. */
async function refuseCutShortPdf(path) {
  const start = Math.max(0, (await stat(path)).size - PDF_TAIL_BYTES);
  const tail = await buffer(createReadStream(path, { start }));
  if (!tail.includes('%%EOF')) throw refusal('pdf_damaged');
}

/** Checks an uploaded document, and gives its `format` and its `content`, a Buffer or a stream. */
export async function viewableDocument({ path, kind }) {
  if (!FORMATS[kind]) {
    const { pages } = await measurePicture(path);
    if (kind === 'tiff' && pages > 1) throw refusal('picture_has_pages');
    const { bytes } = await toJpeg({ source: path, kind, ...CONVERTED });
    return { format: FORMATS.jpeg, content: bytes };
  }
  if (kind === 'pdf') await refuseCutShortPdf(path);
  else await toJpeg({ source: path, kind, ...TRIAL });
  return { format: FORMATS[kind], content: contentOf(path) };
}
