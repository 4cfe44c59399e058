import { LIMITS, PHOTO_FORM } from '#rules/limits';
import { captureTime } from './captureTime.js';
import { isPlainSrgbSegment, PROFILE_MARKER } from './colourProfile.js';
import { fileKind } from './fileKind.js';
import { readJpegSegments, startsAsJpeg } from './jpegSegments.js';
import { refusal } from './refusals.js';
import { toJpeg } from './toJpeg.js';

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
// Huffman tables, quantisation tables and a scan: no picture draws without all three.
const NEEDED_MARKERS = [0xc4, 0xdb, 0xda];
const RESTART_INTERVAL_MARKER = 0xdd;
const JFIF_MARKER = 0xe0;
const BARE_JFIF_BYTES = 14;

function carriesNoMetadata({ marker, data }) {
  if (marker === PROFILE_MARKER) return isPlainSrgbSegment(data);
  if (marker === JFIF_MARKER) {
    return data.length === BARE_JFIF_BYTES && data.toString('latin1', 0, 5) === 'JFIF\0';
  }
  return [...FRAME_MARKERS, ...NEEDED_MARKERS, RESTART_INTERVAL_MARKER].includes(marker);
}

/** The size of a JPEG that can be stored as it is, or null. Refuses one with no picture. */
function sizeIfInForm({ segments, scanBytes, ending }) {
  const frames = segments.filter(({ marker }) => FRAME_MARKERS.includes(marker));
  const isPlain =
    ending === 'clean' &&
    frames.length === 1 &&
    frames[0].data.length >= 6 &&
    segments.every(carriesNoMetadata) &&
    NEEDED_MARKERS.every((needed) => segments.some(({ marker }) => marker === needed));
  if (!isPlain) return null;
  const frame = frames[0].data;
  const [heightPx, widthPx] = [frame.readUInt16BE(1), frame.readUInt16BE(3)];
  const isEightBitGreyOrColour = frame[0] === 8 && [1, 3].includes(frame[5]);
  const fits = [widthPx, heightPx].every((side) => side > 0 && side <= PHOTO_FORM.longestSidePx);
  if (widthPx * heightPx > LIMITS.picturePixels) throw refusal('picture_too_large');
  // Each block of 8 × 8 pixels takes at least one bit. A decoder would fill the gap with grey.
  if (scanBytes * 8 < (widthPx * heightPx) / 64) throw refusal('picture_damaged');
  return isEightBitGreyOrColour && fits ? { widthPx, heightPx } : null;
}

/**
 * Brings an uploaded photo to the stored form: an upright sRGB JPEG within the size limit, with no
 * metadata. One that is already in form comes back as the same Buffer, and is never decoded.
 */
export async function toPhotoForm(buffer) {
  if (startsAsJpeg(buffer)) {
    const jpeg = readJpegSegments(buffer);
    if (jpeg.ending === 'cut') throw refusal('picture_damaged');
    const size = sizeIfInForm(jpeg);
    if (size) return { bytes: buffer, ...size };
  }
  const kind = await fileKind(buffer);
  if (!kind || kind === 'pdf') throw refusal('not_a_picture');
  const { exif, ...photo } = await toJpeg({
    source: buffer,
    kind,
    sidePx: PHOTO_FORM.longestSidePx,
    quality: PHOTO_FORM.jpegQuality,
  });
  return { ...photo, ...captureTime(exif) };
}
