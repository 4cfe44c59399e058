import { SIGNED_IN, STAFF } from '../auth/access.js';
import { sendFile } from '../files/originals.js';
import { makeThumbnail } from '../pictures/thumbnail.js';
import { takeBothPhotos, takePhoto } from './upload.js';

const JPEG = 'image/jpeg';

/** Made at the first request, off the upload's path. The stored copy is only a cache. */
async function thumbnailOf({ server: { files }, log }, { fileKey }) {
  const key = `thumbnails/${fileKey}`;
  const cached = await files.read(key);
  if (cached) return cached;
  const original = await files.read(fileKey);
  if (!original) throw new Error(`The file ${fileKey} is missing from the file store`);
  const thumbnail = await makeThumbnail(original);
  await files.put(key, thumbnail).catch((err) => log.warn({ err }, 'A thumbnail was not cached'));
  return thumbnail;
}

export default async function photoRoutes(app) {
  app.post('/entries/:id/photos/:slot', STAFF, takePhoto);
  app.post('/entries/:id/photos', STAFF, takeBothPhotos);

  app.get('/photos/:id', SIGNED_IN, async (request, reply) => {
    const photo = await request.find('photos', request.params.id);
    return sendFile(reply, photo.fileKey, JPEG);
  });

  app.get('/photos/:id/thumbnail', SIGNED_IN, async (request, reply) => {
    const photo = await request.find('photos', request.params.id);
    return reply.type(JPEG).send(await thumbnailOf(request, photo));
  });
}
