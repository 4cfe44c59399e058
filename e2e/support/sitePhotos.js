import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';

/** A JPEG in the app's form of about 500 KB, as a photo on site is. Noise gives it that size. */
export function siteSizedJpeg() {
  const raw = { width: 1024, height: 768, channels: 3 };
  const seeded = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const noise = seeded.update(Buffer.alloc(raw.width * raw.height * raw.channels));
  return sharp(noise, { raw }).jpeg({ quality: 80 }).toBuffer();
}

/** Two bytes of a JPEG's quantisation table, which can take any value from 1 and stay valid. */
export const variableBytesAt = (jpeg) => jpeg.indexOf(Buffer.from([0xff, 0xdb])) + 66;
