import assert from 'node:assert/strict';
import { test } from 'node:test';
import { captureTime, captureTimeOfTags, formatOffset } from '../captureTime.js';

const inDelhi = () => 330;

test('a stated offset gives the instant and is kept', () => {
  const exif = { DateTimeOriginal: '2020:08:06 16:12:32', OffsetTimeOriginal: '-04:00' };
  assert.deepEqual(captureTime(exif, inDelhi), {
    capturedAt: '2020-08-06T20:12:32.000Z',
    capturedOffset: '-04:00',
  });
});

test('a time without an offset is read in the given zone, and claims none', () => {
  assert.deepEqual(captureTime({ DateTimeOriginal: '2014:10:24 10:39:21' }, inDelhi), {
    capturedAt: '2014-10-24T05:09:21.000Z',
    capturedOffset: null,
  });
});

test('the default zone is that of the device', () => {
  const { capturedAt } = captureTime({ DateTimeOriginal: '2014:07:24 10:39:21' });
  assert.equal(capturedAt, new Date(2014, 6, 24, 10, 39, 21).toISOString());
});

test('a blank or impossible time is no time', () => {
  for (const text of ['0000:00:00 00:00:00', '    :  :     :  :  ', '2021:02:30 10:00:00', 7]) {
    assert.equal(captureTime({ DateTimeOriginal: text }), null);
  }
  assert.equal(captureTime(undefined), null);
});

test('the digitised time stands in for a missing original, and the edit time never does', () => {
  const tags = {
    DateTime: { description: '2026:01:01 09:00:00' },
    DateTimeDigitized: { description: '2022:02:16 12:55:41' },
    OffsetTime: { description: '+01:00' },
  };
  assert.equal(captureTimeOfTags(tags).capturedAt, '2022-02-16T11:55:41.000Z');
  assert.equal(captureTimeOfTags({ DateTime: tags.DateTime }), null);
});

test('offsets are written with sign, hours and minutes', () => {
  assert.deepEqual([0, 345, -210].map(formatOffset), ['+00:00', '+05:45', '-03:30']);
});
