import sharp from 'sharp';
import { inPictureLane } from '../pictures/lanes.js';
import { shrinkPhoto } from '../pictures/thumbnail.js';

// About 230 dpi at its printed size. Full-size photos would make a report five times as large.
const PRINTED_PHOTO = { sidePx: 800, quality: 65 };
const PLAN_QUALITY = 72;
// Optimised tables would hold the whole plan in memory a second time.
const STREAMED_JPEG = { quality: PLAN_QUALITY, optimiseCoding: false };
export const CLOSE_UP_ASPECT = 1.5;
// A close-up spans this share of the plan's long side: a few rooms of a large building.
const CLOSE_UP_SHARE = 0.14;
const LEAST_CLOSE_UP_PX = 640;

async function planImage(app, plan) {
  const bytes = await app.files.read(plan.imageKey);
  if (!bytes) throw new Error(`The file ${plan.imageKey} is missing from the file store`);
  return sharp(bytes);
}

/** PDF has no WebP. */
export const planAsJpeg = (app, plan) =>
  inPictureLane(async () => (await planImage(app, plan)).jpeg(STREAMED_JPEG).toBuffer());

function closeUpRegion({ width: planWidth, height: planHeight }, pin) {
  const wanted = Math.max(LEAST_CLOSE_UP_PX, Math.max(planWidth, planHeight) * CLOSE_UP_SHARE);
  const width = Math.min(planWidth, Math.round(wanted));
  const height = Math.min(planHeight, Math.round(wanted / CLOSE_UP_ASPECT));
  const start = (centre, size, whole) =>
    Math.round(Math.min(whole - size, Math.max(0, centre * whole - size / 2)));
  return {
    left: start(pin.x, width, planWidth),
    top: start(pin.y, height, planHeight),
    width,
    height,
  };
}

/**
 * The plan around each pin, with the pin's place in it as fractions. The decoded plan is some
 * 40 MB, so it is held only within the lane, however many reports are being read.
 */
export function closeUpsOf(app, plan, pins) {
  return inPictureLane(async () => {
    const image = await planImage(app, plan);
    const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
    const raw = { width: info.width, height: info.height, channels: info.channels };
    const closeUps = [];
    for (const pin of pins) {
      const region = closeUpRegion(raw, pin);
      closeUps.push({
        jpeg: await sharp(data, { raw }).extract(region).jpeg({ quality: PLAN_QUALITY }).toBuffer(),
        x: (pin.x * raw.width - region.left) / region.width,
        y: (pin.y * raw.height - region.top) / region.height,
      });
    }
    return closeUps;
  });
}

/** An entry's photo at print size, or null if it cannot be read: one loss must not stop a report. */
export async function printedPhoto(app, photo) {
  const { fileKey } = await app.db
    .selectFrom('photos')
    .select('fileKey')
    .where('id', '=', photo.id)
    .executeTakeFirstOrThrow();
  try {
    return await shrinkPhoto(await app.files.read(fileKey), PRINTED_PHOTO);
  } catch (error) {
    app.log.error({ err: error }, `The photo ${fileKey} could not be read for a report`);
    return null;
  }
}
