// Pictures of the kinds that cameras make. Each shows the same four quarters when upright.
import sharp from 'sharp';

/** Top left, top right, bottom left, bottom right. */
export const QUARTERS = ['#ff0000', '#00ff00', '#0000ff', '#ffff00'];

/** What a camera has done to the pixels, for each EXIF orientation: mirror, then turn. */
const STORED_AS = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

function drawQuarters(width, height, colours) {
  const squares = colours.map(
    (fill, at) => `<rect x="${at % 2}" y="${at >> 1}" width="1" height="1" fill="${fill}"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 2 2" preserveAspectRatio="none">${squares.join('')}</svg>`);
}

/** `finish` gets the sharp image last, to give it a profile or a format. */
export async function quartersFile({
  width = 900,
  height = 600,
  colours = QUARTERS,
  orientation = 1,
  exif,
  finish = (image) => image.jpeg(),
} = {}) {
  const [isMirrored, turn] = STORED_AS[orientation];
  const mirrored = await sharp(drawQuarters(width, height, colours))
    .flop(isMirrored)
    .toBuffer();
  const image = sharp(mirrored).rotate(turn);
  if (orientation > 1) image.withMetadata({ orientation });
  if (exif)
    image.withExifMerge({
      IFD2: exif,
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    });
  const { data, info } = await finish(image).toBuffer({ resolveWithObject: true });
  return { name: `quarters.${info.format}`, mimeType: `image/${info.format}`, buffer: data };
}

// sharp cannot write HEVC. These are the quarters at 96 × 64 from `heif-enc -q 30`, with a GPS
// position, taken at 2022:02:16 12:55:41 +01:00.
const HEIC = `
AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAYBtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAA
AAAAAA5waXRtAAAAAAABAAAANGlsb2MAAAAAREAAAgABAAAAAAGkAAEAAAAAAAAAawACAAAAAAIPAAEAAAAAAAABFgAAADhp
aW5mAAAAAAACAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAFWluZmUCAAABAAIAAEV4aWYAAAAAv2lwcnAAAAChaXBjbwAAAHVo
dmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAA
AwAAAwAeoDCBBZbqSSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAGAAAABAAAAAEHBpeGkAAAAA
AwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAAaaXJlZgAAAAAAAAAOY2RzYwACAAEAAQAAAYltZGF0AAAAZygBrxmA1/n4
Nx5Zzfqv//UxN/4aXS+foLqxCwLqUM0B7peP6Hj+lC+Yaub+OK2nAI/r8/WaItmvctIL4rwZ0cKIt6riU3mRcRb6YTPZZkVf
mDk8JT4hWMG0UTgqIXD43BX5S4GskVAAAAAATU0AKgAAAAgABgEaAAUAAAABAAAAVgEbAAUAAAABAAAAXgEoAAMAAAABAAIA
AAITAAMAAAABAAEAAIdpAAQAAAABAAAAZoglAAQAAAABAAAA0AAAAAAAAABIAAAAAQAAAEgAAAABAAaQAAAHAAAABDAyMzKQ
AwACAAAAFAAAALSQEQACAAAABwAAAMiRAQAHAAAABAECAwCgAAAHAAAABDAxMDCgAQADAAAAAf//AAAAAAAAMjAyMjowMjox
NiAxMjo1NTo0MQArMDE6MDAAAAADAAAAAQAAAAQCAwAAAAEAAgAAAAJOAAAAAAIABQAAAAMAAAD6AAAAAAAAADMAAAABAAAA
HgAAAAEAAAAAAAAAAQ==`;

export const heicFile = () => ({
  name: 'quarters.heic',
  mimeType: 'image/heic',
  buffer: Buffer.from(HEIC, 'base64'),
});

/** How far, from 0 to 255, the middles of a picture's quarters are from `colours` at worst. */
export async function quartersError(picture, colours = QUARTERS) {
  const pixels = await sharp(picture)
    .resize(6, 6, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer();
  const middles = [7, 10, 25, 28].flatMap((at) => [...pixels.subarray(at * 3, at * 3 + 3)]);
  const wanted = Buffer.from(colours.join('').replaceAll('#', ''), 'hex');
  return Math.max(...middles.map((value, at) => Math.abs(value - wanted[at])));
}
