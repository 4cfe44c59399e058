import UPNG from 'upng-js';

const OPAQUE = 255;

/** The PNG in `bytes` laid on white, or null if no part of it is transparent. */
export function onWhite(bytes) {
  const png = UPNG.decode(bytes);
  const pixels = new Uint8ClampedArray(UPNG.toRGBA8(png)[0]);
  let isChanged = false;
  for (let at = 0; at < png.width * png.height * 4; at += 4) {
    const alpha = pixels[at + 3];
    if (alpha === OPAQUE) continue;
    for (let colour = at; colour < at + 3; colour += 1) {
      pixels[colour] = (pixels[colour] * alpha) / OPAQUE + OPAQUE - alpha;
    }
    pixels[at + 3] = OPAQUE;
    isChanged = true;
  }
  return isChanged
    ? new Uint8Array(UPNG.encode([pixels.buffer], png.width, png.height, 0, null, true))
    : null;
}
