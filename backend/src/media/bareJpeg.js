const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
// Frame header, Huffman tables, quantisation tables and restart interval.
const PIXEL_SEGMENTS = [0xc0, 0xc4, 0xdb, 0xdd];

const isHarmless = (marker, content) =>
  PIXEL_SEGMENTS.includes(marker) ||
  (marker === 0xe0 && content.length === 14) ||
  (marker === 0xe2 && content.toString('latin1', 0, 11) === 'ICC_PROFILE');

/**
 * Whether this is a baseline JPEG that holds pixels and a colour profile and nothing else: no EXIF, comment,
 * maker's segment or appended file. sharp's `metadata()` reports only some of those.
 */
export function isBareJpeg(bytes) {
  if (bytes.readUInt16BE(0) !== 0xffd8) return false;
  for (let at = 2; at + 4 <= bytes.length && bytes[at] === 0xff;) {
    const marker = bytes[at + 1];
    if (marker === START_OF_SCAN) return bytes.indexOf(END_OF_IMAGE, at) === bytes.length - 2;
    const end = at + 2 + bytes.readUInt16BE(at + 2);
    if (!isHarmless(marker, bytes.subarray(at + 4, end))) return false;
    at = end;
  }
  return false;
}
