import { holdBytes } from '../services/media/holdBytes';
import { pickFiles } from '../services/media/pickFiles';
import { saveFile } from '../services/media/saveFile';
import { fileNameFor } from '../utils/fileName';

export const documentRepository = (api) => ({
  list: (buildingId, after) => api.get('/documents', { buildingId, after }),
  get: (id) => api.get(`/documents/${id}`),
  remove: (id) => api.delete(`/documents/${id}`),
  pick: async () => (await pickFiles({ types: ['application/pdf', 'image/*'] }))[0],
  upload: (fields, file, options) =>
    api.upload('/documents', [{ fields, part: file.part }], options),
  open: async (fileUrl, options) => holdBytes(await api.download(fileUrl, options)),
  save: (uri, { title, mimeType }) =>
    saveFile(uri, { name: fileNameFor(title, mimeType), mimeType }),
});
