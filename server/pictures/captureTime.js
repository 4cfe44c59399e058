import ExifReader from 'exifreader';
import { instant } from '#rules/fields';

const EXIF_HEADER = 'Exif\0\0';
const captured = instant();

/**
 * When a picture was taken, from the EXIF block that sharp gives. A time without its offset could
 * be in any zone, so it is left to the sender, who knows.
 */
export function captureTime(exif) {
  if (!exif) return {};
  const hasHeader = exif.toString('latin1', 0, EXIF_HEADER.length) === EXIF_HEADER;
  let tags;
  try {
    tags = ExifReader.load(exif.subarray(hasHeader ? EXIF_HEADER.length : 0));
  } catch {
    // A garbled EXIF block is no reason to refuse a picture that decodes.
    return {};
  }
  const capturedOffset = tags.OffsetTimeOriginal?.description;
  const local = tags.DateTimeOriginal?.description.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  const time = `${local}${capturedOffset}`;
  return captured.isValidSync(time) ? { capturedAt: captured.cast(time), capturedOffset } : {};
}
