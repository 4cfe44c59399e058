import { createHash } from 'node:crypto';
import sharp from 'sharp';

let made = 0;

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

/** A small JPEG in the form that the app sends, unlike every other that this process has made. */
export function jpeg() {
  made += 1;
  const colour = { r: (made * 37) % 256, g: (made * 101) % 256, b: (made * 53) % 256 };
  return plain(64 + (made % 251), 48, colour)
    .jpeg({ quality: 80 })
    .toBuffer();
}

export const planPicture = () => plain(400, 300, 'white').png().toBuffer();

export const sha256Of = (data) => createHash('sha256').update(data).digest('hex');
