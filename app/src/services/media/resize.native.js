import { PHOTO_FORM } from '@bmf/rules/limits';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UnreadablePictureError } from './photoErrors.js';
import { photoSize, thumbnailSize } from './photoSizes.js';

async function jpegBytes(image) {
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_FORM.jpegQuality,
  });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** The manipulator turns a picture upright as it loads it, and works off the JavaScript thread. */
export async function resize(original) {
  // A bitmap takes about 50 MB, too much to leave to the garbage collector.
  const bitmaps = [];
  async function render(source, size) {
    const context = ImageManipulator.manipulate(source);
    bitmaps.push(context);
    const image = await (size ? context.resize(size) : context).renderAsync();
    bitmaps.push(image);
    return image;
  }

  try {
    const upright = await render(original.uri).catch((cause) => {
      throw new UnreadablePictureError(cause);
    });
    const photo = await render(upright, photoSize(upright));
    const thumbnail = await render(photo, thumbnailSize(photo));
    return {
      bytes: await jpegBytes(photo),
      thumbnailBytes: await jpegBytes(thumbnail),
      widthPx: photo.width,
      heightPx: photo.height,
    };
  } finally {
    for (const bitmap of bitmaps) bitmap.release();
  }
}
