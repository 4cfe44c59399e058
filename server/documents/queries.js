import { randomUUID } from 'node:crypto';
import { write } from '../database/write.js';
import { recordFile } from '../files/originals.js';
import { storing } from '../files/storing.js';
import { safeFileName } from '../http/downloads.js';
import { oneOf } from '../http/scope.js';

export const selectDocuments = (request) =>
  request
    .visible('documents')
    .innerJoin('users', 'users.id', 'documents.uploadedBy')
    .select(['documents.id', 'buildingId', 'title', 'category', 'fileName', 'mimeType', 'bytes'])
    .select(['uploadedBy', 'users.name as uploadedByName', 'uploadedAt']);

export const presentDocument = (row) => ({ ...row, fileUrl: `/api/documents/${row.id}/file` });

export const readDocument = async (request, id) =>
  presentDocument(await oneOf(selectDocuments(request), 'documents', id));

/** Files `content`, a Buffer or a stream, under a building, and gives the document. */
export async function addDocument(request, fields, { format, content }) {
  const app = request.server;
  const id = randomUUID();
  const record = (file) =>
    write(app.db, async (tx) => {
      await request.find('buildings', fields.buildingId, tx);
      await recordFile(tx, { ...file, buildingId: fields.buildingId });
      const document = {
        ...fields,
        id,
        fileKey: file.key,
        fileName: safeFileName(fields.title, format.extension),
        mimeType: format.mimeType,
        bytes: file.bytes,
        uploadedBy: request.caller.id,
        uploadedAt: app.now(),
      };
      await tx.insertInto('documents').values(document).execute();
    });
  await storing(app.files, (put) => put(`documents/${id}.${format.extension}`, content), record);
  return readDocument(request, id);
}
