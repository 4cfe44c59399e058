import { PHOTO_FORM } from '@bmf/rules/limits';
import { UnreadablePictureError } from './photoErrors.js';
import { photoSize, thumbnailSize } from './photoSizes.js';

// In a browser expo-image-manipulator resamples in a JavaScript loop, which freezes the page for
// each photo. The browser's own decoder works on another thread, turns a picture upright and
// converts its colours.

/** The decoder is 2 MB, so it loads only now; ending its worker returns its memory. */
async function decodeHeic(file, tags) {
  const worker = new Worker(new URL('./heic.worker.js', window.location.href));
  const { pixels, refusal } = await new Promise((resolve, reject) => {
    worker.onmessage = (event) => resolve(event.data);
    worker.onerror = () => reject(new Error('The HEIC decoder could not be loaded'));
    worker.postMessage(file);
  }).finally(() => worker.terminate());
  if (!pixels) throw new UnreadablePictureError(new Error(refusal));
  // libheif applies the rotation, but leaves the colours as the camera stored them.
  const colorSpace = /P3/.test(tags['ICC Description']?.description) ? 'display-p3' : 'srgb';
  return createImageBitmap(new ImageData(pixels.data, pixels.width, pixels.height, { colorSpace }));
}

async function decode(file, tags) {
  try {
    return await createImageBitmap(file);
  } catch (cause) {
    // Of the browsers, only Safari reads HEIC.
    if (tags.FileType?.value === 'heic') return decodeHeic(file, tags);
    throw new UnreadablePictureError(cause);
  }
}

function drawOnWhite(picture, { width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return canvas;
}

async function jpegBytes(canvas) {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_FORM.jpegQuality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export async function resize(original, tags) {
  const upright = await decode(original.file, tags);
  try {
    const photo = drawOnWhite(upright, photoSize(upright));
    return {
      bytes: await jpegBytes(photo),
      thumbnailBytes: await jpegBytes(drawOnWhite(photo, thumbnailSize(photo))),
      widthPx: photo.width,
      heightPx: photo.height,
    };
  } finally {
    upright.close();
  }
}
