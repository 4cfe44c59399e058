import { documentSchema } from '#rules/officeSchemas';
import { PLANNERS, SIGNED_IN } from '../auth/access.js';
import { ofAskedBuilding } from '../buildings/ofBuilding.js';
import { write } from '../database/write.js';
import { sendFile } from '../files/originals.js';
import { withUpload } from '../files/withUpload.js';
import { asDownload } from '../http/downloads.js';
import { readPage, textKey } from '../http/paging.js';
import { addDocument, presentDocument, readDocument, selectDocuments } from './queries.js';
import { viewableDocument } from './viewable.js';

export default async function documentRoutes(app) {
  app.get('/documents', SIGNED_IN, async (request) => {
    const query = await ofAskedBuilding(request, 'documents', selectDocuments(request));
    const keys = [textKey('uploadedAt'), textKey('documents.id')];
    const page = await readPage(query, request.query, keys, 'desc');
    return { ...page, items: page.items.map(presentDocument) };
  });

  app.get('/documents/:id', SIGNED_IN, (request) => readDocument(request, request.params.id));

  app.get('/documents/:id/file', SIGNED_IN, async (request, reply) => {
    const { fileKey, fileName, mimeType } = await request.find('documents', request.params.id);
    return sendFile(asDownload(reply, fileName), fileKey, mimeType);
  });

  app.post('/documents', PLANNERS, async (request, reply) => {
    const options = { schema: documentSchema, what: 'A document' };
    const document = await withUpload(request, options, async (upload) => {
      await request.find('buildings', upload.fields.buildingId);
      return addDocument(request, upload.fields, await viewableDocument(upload));
    });
    return reply.code(201).send(document);
  });

  app.delete('/documents/:id', PLANNERS, async (request) => {
    const { id, fileKey } = await write(app.db, async (tx) => {
      const document = await request.find('documents', request.params.id, tx);
      await tx.deleteFrom('documents').where('id', '=', document.id).execute();
      await tx.deleteFrom('files').where('key', '=', document.fileKey).execute();
      return document;
    });
    await app.files.remove(fileKey);
    return { id, deleted: true };
  });
}
