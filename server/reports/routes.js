import { Readable } from 'node:stream';
import { LIMITS } from '#rules/limits';
import { PLANNERS, SIGNED_IN } from '../auth/access.js';
import { today } from '../buildings/queries.js';
import { addDocument } from '../documents/queries.js';
import { FORMATS } from '../documents/viewable.js';
import { asDownload, safeFileName } from '../http/downloads.js';
import { Problem, tooLarge } from '../http/problems.js';
import { csvLines } from './csv.js';
import { openLogbook } from './logbook.js';

// Measured with real sheets and photos.
const TYPICAL_BYTES = { plans: 800_000, entry: 150_000 };

/** A guess at the report's size, for a progress bar. */
const expectedBytes = ({ entryCount }) => TYPICAL_BYTES.plans + entryCount * TYPICAL_BYTES.entry;

// Loaded on demand: the PDF libraries are a third of the heap, which every collection walks.
async function* reportChunks(app, logbook) {
  yield* (await import('./report.js')).reportChunks(app, logbook);
}

// A document's title holds 200 characters, and the date and filters need some of them.
const TITLE_SHARE = 120;

function reportTitle({ project, filters }, date) {
  const title = [...project.title].slice(0, TITLE_SHARE).join('');
  return `${title} – ${filters.length > 0 ? 'part of the logbook' : 'logbook'} ${date}`;
}

async function* withinDocumentLimit(chunks) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > LIMITS.planOrDocumentBytes) {
      const { message } = tooLarge('A document', LIMITS.planOrDocumentBytes);
      throw new Problem('too_large', { message: `${message}. File one report for each floor` });
    }
    yield chunk;
  }
}

export default async function reportRoutes(app) {
  function download(reply, logbook, { extension, mimeType }, chunks) {
    const name = safeFileName(`${today(app)} ${logbook.project.title}`, extension);
    return asDownload(reply, name)
      .type(mimeType)
      .header('x-bmf-entries', logbook.entryCount)
      .send(Readable.from(chunks, { objectMode: false }));
  }

  // To answer a HEAD, Fastify would make the whole file and throw it away.
  const DOWNLOAD = { ...SIGNED_IN, exposeHeadRoute: false };

  app.get('/projects/:id/report.pdf', DOWNLOAD, async (request, reply) => {
    const logbook = await openLogbook(request);
    reply.header('x-bmf-expected-bytes', expectedBytes(logbook));
    return download(reply, logbook, FORMATS.pdf, reportChunks(app, logbook));
  });

  app.get('/projects/:id/entries.csv', DOWNLOAD, async (request, reply) => {
    const logbook = await openLogbook(request);
    const format = { extension: 'csv', mimeType: 'text/csv; charset=utf-8' };
    return download(reply, logbook, format, csvLines(logbook));
  });

  app.post('/projects/:id/report', PLANNERS, async (request, reply) => {
    // The logbook reads its filters from the query; here they may also come in the body.
    request.query = { ...request.query, ...request.body };
    const logbook = await openLogbook(request);
    const { buildingId, status } = logbook.project;
    if (status === 'draft') throw new Problem('draft_has_no_report');
    const fields = { buildingId, title: reportTitle(logbook, today(app)), category: 'report' };
    const content = withinDocumentLimit(reportChunks(app, logbook));
    return reply
      .code(201)
      .send(await addDocument(request, fields, { format: FORMATS.pdf, content }));
  });
}
