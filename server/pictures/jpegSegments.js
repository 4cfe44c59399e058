const MARKER = { start: 0xd8, end: 0xd9, scan: 0xda };

// Inside a scan, 0xFF 0x00 is a stuffed byte and 0xFF 0xD0 to 0xD7 are restart points.
const continuesScan = (byte) => byte === 0x00 || (byte >= 0xd0 && byte <= 0xd7);

export const startsAsJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === MARKER.start;

function endOfScan(bytes, from) {
  let at = bytes.indexOf(0xff, from);
  while (at !== -1 && continuesScan(bytes[at + 1])) at = bytes.indexOf(0xff, at + 2);
  return at === -1 ? bytes.length : at;
}

/**
 * Walks a JPEG without decoding it. `ending` is 'clean', 'trailing' (data follows the picture),
 * 'cut' (the end marker never comes) or 'irregular' (only a decoder can judge it).
 */
export function readJpegSegments(bytes) {
  const segments = [];
  let scanBytes = 0;
  const result = (ending) => ({ segments, scanBytes, ending });
  let at = 2;
  while (at + 2 <= bytes.length) {
    const marker = bytes[at + 1];
    if (bytes[at] !== 0xff || marker === 0xff || continuesScan(marker)) return result('irregular');
    if (marker === MARKER.end) return result(at + 2 === bytes.length ? 'clean' : 'trailing');
    if (at + 4 > bytes.length) break;
    const length = bytes.readUInt16BE(at + 2);
    if (length < 2) return result('irregular');
    const next = at + 2 + length;
    segments.push({ marker, data: bytes.subarray(at + 4, next) });
    at = marker === MARKER.scan ? endOfScan(bytes, next) : next;
    scanBytes += at - next;
  }
  return result('cut');
}
