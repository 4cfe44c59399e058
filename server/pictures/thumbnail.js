import sharp from 'sharp';
import { refusingAs, within } from './decode.js';
import { inPictureLane } from './lanes.js';

const THUMBNAIL = { sidePx: 400, quality: 70 };

/** A smaller JPEG of a stored photo. Stored photos were never decoded, so it draws what it can. */
export const shrinkPhoto = (buffer, { sidePx, quality }) =>
  inPictureLane(() =>
    refusingAs('picture_damaged', () =>
      sharp(buffer, { failOn: 'none' }).resize(within(sidePx)).jpeg({ quality }).toBuffer(),
    ),
  );

export const makeThumbnail = (buffer) => shrinkPhoto(buffer, THUMBNAIL);
