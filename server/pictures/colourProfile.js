export const PROFILE_MARKER = 0xe2;

const SIGNATURE = Buffer.from('ICC_PROFILE\0', 'latin1');
const SEGMENT_HEAD_BYTES = SIGNATURE.length + 2;
const LARGEST_PART_BYTES = 65_533 - SEGMENT_HEAD_BYTES;
const LARGEST_PLAIN_PROFILE_BYTES = 4096;
const TAG_TABLE_AT = 128;
const SRGB_PRIMARIES = {
  rXYZ: [0.4361, 0.2225, 0.0139],
  gXYZ: [0.3851, 0.7169, 0.0971],
  bXYZ: [0.1431, 0.0606, 0.7141],
};

function primary(profile, tag) {
  const entryAt = profile.indexOf(tag, TAG_TABLE_AT, 'latin1');
  if (entryAt === -1 || entryAt + 8 > profile.length) return null;
  const valuesAt = profile.readUInt32BE(entryAt + 4) + 8;
  if (valuesAt + 12 > profile.length) return null;
  return [0, 4, 8].map((offset) => profile.readInt32BE(valuesAt + offset) / 65_536);
}

/** Whether a JPEG's APP2 segment only says "sRGB", as browsers' and Android's encoders write. */
export function isPlainSrgbSegment(data) {
  const profile = data.subarray(SEGMENT_HEAD_BYTES);
  return (
    data.subarray(0, SIGNATURE.length).equals(SIGNATURE) &&
    profile.length <= LARGEST_PLAIN_PROFILE_BYTES &&
    Object.entries(SRGB_PRIMARIES).every(([tag, expected]) =>
      primary(profile, tag)?.every((value, axis) => Math.abs(value - expected[axis]) < 0.002),
    )
  );
}

/** Labels a JPEG's colours with `profile`. sharp can only convert to a profile, not assign one. */
export function assignProfile(jpeg, profile) {
  const count = Math.ceil(profile.length / LARGEST_PART_BYTES);
  const segments = Array.from({ length: count }, (_, index) => {
    const part = profile.subarray(index * LARGEST_PART_BYTES, (index + 1) * LARGEST_PART_BYTES);
    const head = Buffer.from([0xff, PROFILE_MARKER, 0, 0, ...SIGNATURE, index + 1, count]);
    head.writeUInt16BE(2 + SEGMENT_HEAD_BYTES + part.length, 2);
    return [head, part];
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments.flat(), jpeg.subarray(2)]);
}
