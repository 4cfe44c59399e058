const MINUTE_MS = 60_000;
const WALL_CLOCK = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET = /^([+-])(0\d|1[0-4]):([0-5]\d)/;

// DateTime is left out: it says when the file was last edited.
const TIME_TAGS = [
  ['DateTimeOriginal', 'OffsetTimeOriginal'],
  ['DateTimeDigitized', 'OffsetTimeDigitized'],
];

/** The camera's clock face as if it were UTC, or null for a blank or impossible date. */
function wallClockMs(text) {
  const [, year, month, day, time] = WALL_CLOCK.exec(text ?? '') ?? [];
  const face = `${year}-${month}-${day}T${time}`;
  const ms = Date.parse(`${face}Z`);
  return !Number.isNaN(ms) && new Date(ms).toISOString().startsWith(face) ? ms : null;
}

/** Minutes east of UTC for an offset such as "-04:00", or null. */
export function offsetMinutes(offset) {
  const [, sign, hours, minutes] = OFFSET.exec(offset ?? '') ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : null;
}

export function formatOffset(minutes) {
  const twoDigits = (number) => String(number).padStart(2, '0');
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

function deviceOffsetAt(faceMs) {
  // Without a zone, an ISO time is read in the device's own.
  return -new Date(new Date(faceMs).toISOString().slice(0, -1)).getTimezoneOffset();
}

/**
 * When a picture was taken, from its EXIF values by name, or null if they do not say.
 * A time without an offset is read in the zone that `zoneOffsetAt(wallClockMs)` gives in minutes.
 */
export function captureTime(exif, zoneOffsetAt = deviceOffsetAt) {
  for (const [timeTag, offsetTag] of TIME_TAGS) {
    const faceMs = wallClockMs(exif?.[timeTag]);
    if (faceMs === null) continue;
    const stated = offsetMinutes(exif[offsetTag]) ?? offsetMinutes(exif.OffsetTime);
    return {
      capturedAt: new Date(faceMs - (stated ?? zoneOffsetAt(faceMs)) * MINUTE_MS).toISOString(),
      capturedOffset: stated === null ? null : formatOffset(stated),
    };
  }
  return null;
}

/** The same, from the tags that exifreader loads. */
export function captureTimeOfTags(tags, zoneOffsetAt) {
  const names = [...TIME_TAGS.flat(), 'OffsetTime'];
  const exif = Object.fromEntries(names.map((name) => [name, tags[name]?.description]));
  return captureTime(exif, zoneOffsetAt);
}
