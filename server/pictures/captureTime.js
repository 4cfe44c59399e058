import ExifReader from 'exifreader';
import { captureTimeOfTags } from '#rules/captureTime';

const EXIF_HEADER = 'Exif\0\0';

function readTags(exif) {
  const hasHeader = exif.toString('latin1', 0, EXIF_HEADER.length) === EXIF_HEADER;
  try {
    return ExifReader.load(exif.subarray(hasHeader ? EXIF_HEADER.length : 0));
  } catch {
    // A garbled EXIF block is no reason to refuse a picture that decodes.
    return {};
  }
}

/**
 * When a picture was taken, from the EXIF block that sharp gives. A time without its offset could
 * be in any zone, so it is left to the sender, who knows.
 */
export function captureTime(exif) {
  const time = exif && captureTimeOfTags(readTags(exif));
  return time?.capturedOffset ? time : {};
}
