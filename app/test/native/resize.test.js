import { QUARTERS, quartersError, quartersFile } from '../../../e2e/support/pictures';
import { disk, pickerResult, unreleased } from '../support/tabletCamera';

test.each([
  ['clear', 'none', '#ffffff'],
  ['half clear', '#ff000080', '#ff7f7f'],
  ['opaque', '#ff0000', '#ff0000'],
])('the %s corner of a PNG is as it looks on white', async (_name, drawn, seen) => {
  const { File } = require('expo-file-system');
  const { preparePhoto } = require('../../src/services/media/preparePhoto');
  const colours = QUARTERS.with(0, drawn);
  const { buffer } = await quartersFile({ colours, finish: (image) => image.png() });
  const [{ uri }] = pickerResult(buffer).assets;

  const { bytes, thumbnailBytes } = await preparePhoto({ uri, file: new File(uri) });
  for (const picture of [bytes, thumbnailBytes]) {
    expect(await quartersError(picture, QUARTERS.with(0, seen))).toBeLessThan(6);
  }
  expect(disk.files.size).toBe(1);
  expect(unreleased.size).toBe(0);
});
