import { PHOTO_FORM } from '@bmf/rules/limits';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { onWhite } from './onWhite.js';
import { UnreadablePictureError } from './photoErrors.js';
import { photoSize, thumbnailSize } from './photoSizes.js';

const JPEG = { format: SaveFormat.JPEG, compress: PHOTO_FORM.jpegQuality };
const PNG = { format: SaveFormat.PNG };
const ALWAYS_OPAQUE = ['jpeg', 'heic'];

async function encoded(image, format) {
  const file = new File((await image.saveAsync(format)).uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** The manipulator turns a picture upright as it loads it, and works off the JavaScript thread. */
export async function resize(original, tags) {
  // A bitmap takes about 50 MB, too much to leave to the garbage collector.
  const bitmaps = [];
  async function render(source, size) {
    const context = ImageManipulator.manipulate(source);
    bitmaps.push(context);
    const image = await (size ? context.resize(size) : context).renderAsync();
    bitmaps.push(image);
    return image;
  }

  async function renderWithThumbnail(source, size) {
    const photo = await render(source, size);
    return { photo, thumbnail: await render(photo, thumbnailSize(photo)) };
  }

  // The manipulator cannot fill a background, and Android's JPEG encoder makes it black. Filling it
  // in JavaScript is slow, so the thumbnail tells first whether there is any need.
  async function withoutTransparency(sizes) {
    if (ALWAYS_OPAQUE.includes(tags.FileType?.value)) return sizes;
    const isTransparent = onWhite(await encoded(sizes.thumbnail, PNG));
    const filled = isTransparent && onWhite(await encoded(sizes.photo, PNG));
    if (!filled) return sizes;
    const file = new File(Paths.cache, `${randomUUID()}.png`);
    file.write(filled);
    return renderWithThumbnail(file.uri).finally(() => file.delete());
  }

  try {
    const upright = await render(original.uri).catch((cause) => {
      throw new UnreadablePictureError(cause);
    });
    const sizes = await renderWithThumbnail(upright, photoSize(upright));
    const { photo, thumbnail } = await withoutTransparency(sizes);
    return {
      bytes: await encoded(photo, JPEG),
      thumbnailBytes: await encoded(thumbnail, JPEG),
      widthPx: photo.width,
      heightPx: photo.height,
    };
  } finally {
    for (const bitmap of bitmaps) bitmap.release();
  }
}
