import { captureTimeOfTags } from '@bmf/rules/captureTime';
import { LIMITS } from '@bmf/rules/limits';
import ExifReader from 'exifreader';
import { PictureTooLargeError } from './photoErrors.js';
import { resize } from './resize';

const TAG_GROUPS = { exif: true, file: true, icc: true, png: true };

async function readTags(file) {
  const bytes = await file.arrayBuffer();
  try {
    return ExifReader.load(bytes, { includeTags: TAG_GROUPS });
  } catch {
    // Damaged metadata is no reason to lose a picture. The decoder judges the file itself.
    return {};
  }
}

/**
 * Turns an original into an upright JPEG and its thumbnail, neither with any metadata.
 * `capturedAt` and `capturedOffset` are absent if the original does not say when it was taken.
 */
export async function preparePhoto(original) {
  const tags = await readTags(original.file);
  if (tags['Image Width']?.value * tags['Image Height']?.value > LIMITS.picturePixels) {
    throw new PictureTooLargeError();
  }
  return { ...captureTimeOfTags(tags), ...(await resize(original, tags)) };
}
