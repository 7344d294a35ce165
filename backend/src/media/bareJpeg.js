const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
// Frame header, Huffman tables, quantisation tables and restart interval.
const PIXEL_SEGMENTS = [0xc0, 0xc4, 0xdb, 0xdd];

const isHarmless = (marker, content) =>
  PIXEL_SEGMENTS.includes(marker) ||
  (marker === 0xe0 && content.length === 14) ||
  (marker === 0xe2 && content.toString('latin1', 0, 11) === 'ICC_PROFILE');

// Among the pixels, 0xff is followed only by a zero or a restart marker.
const isAmongPixels = (marker) => marker === 0 || (marker >= 0xd0 && marker <= 0xd7);

/** Whether the pixels from `start` run unbroken to the end marker, and that ends the file. */
function runsToTheEnd(bytes, start) {
  let at = bytes.indexOf(0xff, start);
  while (at >= 0 && isAmongPixels(bytes[at + 1])) at = bytes.indexOf(0xff, at + 2);
  return at === bytes.length - 2 && bytes[at + 1] === END_OF_IMAGE;
}

/**
 * Whether this is a whole baseline JPEG that holds pixels and a colour profile and nothing else: no EXIF,
 * comment, vendor's segment or appended file. sharp's `metadata()` reports only some of those.
 */
export function isBareJpeg(bytes) {
  if (bytes.readUInt16BE(0) !== 0xffd8) return false;
  for (let at = 2; at + 4 <= bytes.length && bytes[at] === 0xff;) {
    const marker = bytes[at + 1];
    const end = at + 2 + bytes.readUInt16BE(at + 2);
    if (marker === START_OF_SCAN) return runsToTheEnd(bytes, end);
    if (!isHarmless(marker, bytes.subarray(at + 4, end))) return false;
    at = end;
  }
  return false;
}
