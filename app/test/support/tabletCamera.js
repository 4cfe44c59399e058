// Stand-ins for expo-image-picker and expo-image-manipulator, written from their native source.
// renderApp comes first, as it puts the file system in memory.
import './renderApp';
import { Buffer } from 'node:buffer';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

export { disk } from 'expo-file-system';

let serial = 0;

// A tablet's File is also a Blob.
File.prototype.arrayBuffer = async function arrayBuffer() {
  return Uint8Array.from(this.bytesSync()).buffer;
};

function cachedFile(bytes) {
  const file = new File(Paths.cache, `${(serial += 1)}.jpg`);
  file.write(bytes);
  return file.uri;
}

/** What the picker answers once it has copied `bytes` into the cache. */
export const pickerResult = (bytes) => ({ canceled: false, assets: [{ uri: cachedFile(bytes) }] });

export const picker = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

/** The manipulator's objects that still pin a bitmap. */
export const unreleased = new Set();

function shared(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

/** sharp does the native side's work. */
function manipulate(source) {
  let size;
  const context = shared({
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const input = source.pixels ?? Buffer.from(new File(source).bytesSync());
      const upright = sharp(input)
        .autoOrient()
        .resize({ ...size, fit: 'fill' });
      const { data, info } = await upright
        .tiff({ compression: 'none' })
        .toBuffer({ resolveWithObject: true });
      const saveAsync = async ({ format, compress = 1 }) => ({
        uri: cachedFile(
          await sharp(data)
            .toFormat(format, format === 'jpeg' ? { quality: compress * 100 } : {})
            .toBuffer(),
        ),
      });
      return shared({ pixels: data, width: info.width, height: info.height, saveAsync });
    },
  });
  return context;
}

jest.doMock('expo-image-picker', () => picker);
jest.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
