import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '#rules/limits';
import { assignProfile } from './colourProfile.js';
import { refusal } from './refusals.js';

export const WHITE = '#ffffff';

// Every picture is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

/** Gives a decoder's failure as the refusal `code`, with the decoder's words as its cause. */
export async function refusingAs(code, decode) {
  try {
    return await decode();
  } catch (cause) {
    throw Object.assign(refusal(code), { cause });
  }
}

/** Reads a picture's header only, and refuses a picture that is over the limit. */
export async function measurePicture(source) {
  const header = await refusingAs('picture_damaged', () =>
    sharp(source, { limitInputPixels: false, failOn: 'error' }).metadata(),
  );
  if (header.width * header.height > LIMITS.picturePixels) throw refusal('picture_too_large');
  return header;
}

/** sharp has no HEVC decoder. This one blocks its thread, so only a child process may call it. */
async function heicAsJpeg(source) {
  const { default: decodeHeic } = await import('heic-decode');
  const buffer = typeof source === 'string' ? await readFile(source) : source;
  const { icc } = await sharp(buffer, { limitInputPixels: false }).metadata();
  // The decoder applies the container's rotation; the EXIF orientation repeats it and is dropped.
  const { data, width, height } = await decodeHeic({ buffer });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false })
    .flatten({ background: WHITE })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return icc ? assignProfile(jpeg, icc) : jpeg;
}

export const within = (sidePx) => ({
  width: sidePx,
  height: sidePx,
  fit: 'inside',
  withoutEnlargement: true,
});

/** A sharp pipeline that gives the picture upright, on white, in sRGB and within `sidePx`. */
export async function uprightPicture({ source, kind, sidePx }) {
  const input = kind === 'heic' ? await heicAsJpeg(source) : source;
  // Phones write JPEGs that draw warnings and decode well; a cut-short file is an error.
  return sharp(input, { failOn: 'error', autoOrient: true, limitInputPixels: LIMITS.picturePixels })
    .resize(within(sidePx))
    .flatten({ background: WHITE })
    .toColourspace('srgb');
}

/** The picture as an upright JPEG without metadata. `quality` runs from 0 to 1. */
export function convertToJpeg({ quality, ...picture }) {
  return refusingAs('picture_damaged', async () => {
    const { data, info } = await (
      await uprightPicture(picture)
    )
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, widthPx: info.width, heightPx: info.height };
  });
}
