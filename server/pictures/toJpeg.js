import { runInChild } from './childProcess.js';
import { convertToJpeg, measurePicture } from './decode.js';
import { inHeavyPhotoLane, inPictureLane } from './lanes.js';

const DECODER = new URL('./decode.js', import.meta.url);

// Progressive and interlaced pictures are held whole while they decode, at some 6 bytes a pixel.
const MOST_PIXELS_IN_PROCESS = 25_000_000;

/** Converts a picture without stalling the server or risking its memory. Also gives its `exif`. */
export async function toJpeg(job) {
  const { width, height, exif } = await measurePicture(job.source);
  const isHeavy = job.kind === 'heic' || width * height > MOST_PIXELS_IN_PROCESS;
  const converted = isHeavy
    ? await inHeavyPhotoLane(() => runInChild(DECODER, 'convertToJpeg', job))
    : await inPictureLane(() => convertToJpeg(job));
  return { ...converted, exif };
}
