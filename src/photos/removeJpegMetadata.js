import { concatBytes, createDataView, encodeUtf8 } from '../utils/bytes';

const MARKER_PREFIX = 0xff;
const MARKER_SIZE = 2;
const LENGTH_SIZE = 2;
const MARKERS = {
  stuffedByte: 0x00,
  firstImageSegment: 0xc0,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  lastImageSegment: 0xdf,
};

// The application segments that decoders need for correct colours, by marker.
const COLOR_SEGMENT_IDENTIFIERS = new Map([
  [0xe0, 'JFIF\0'],
  [0xe2, 'ICC_PROFILE\0'],
  [0xee, 'Adobe'],
]);

const isRequiredSegment = (marker, segment) => {
  if (COLOR_SEGMENT_IDENTIFIERS.has(marker)) {
    return encodeUtf8(COLOR_SEGMENT_IDENTIFIERS.get(marker)).every(
      (byte, index) => segment[MARKER_SIZE + LENGTH_SIZE + index] === byte,
    );
  }
  return (
    marker >= MARKERS.firstImageSegment && marker <= MARKERS.lastImageSegment
  );
};

const isRestartMarker = marker =>
  marker >= MARKERS.firstRestart && marker <= MARKERS.lastRestart;

// indexOf is native, so the interpreter visits about one byte in 256.
const findScanEnd = (bytes, startOffset) => {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const marker = bytes[offset + 1];
    if (marker !== MARKERS.stuffedByte && !isRestartMarker(marker)) {
      return offset;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + MARKER_SIZE);
  }
  return bytes.length;
};

const findSegmentEnd = (bytes, offset) => {
  const lengthOffset = offset + MARKER_SIZE;
  if (lengthOffset + LENGTH_SIZE > bytes.length) {
    return bytes.length;
  }
  const endOffset =
    lengthOffset + createDataView(bytes).getUint16(lengthOffset);
  return bytes[offset + 1] === MARKERS.startOfScan
    ? findScanEnd(bytes, endOffset)
    : endOffset;
};

/**
 * Keeps only the segments that decoding needs, which removes EXIF, XMP, IPTC,
 * comments and everything after the end marker. Returns null unless `bytes` is a
 * complete JPEG.
 */
export const removeJpegMetadata = bytes => {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== MARKERS.startOfImage) {
    return null;
  }

  const segments = [bytes.subarray(0, MARKER_SIZE)];
  let offset = MARKER_SIZE;
  let hasScan = false;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === MARKERS.endOfImage) {
      segments.push(bytes.subarray(offset, offset + MARKER_SIZE));
      return hasScan ? concatBytes(segments) : null;
    }
    if (marker === MARKER_PREFIX) {
      // Any number of fill bytes can precede a marker.
      offset += 1;
      continue;
    }

    const segment = bytes.subarray(offset, findSegmentEnd(bytes, offset));
    if (isRequiredSegment(marker, segment)) {
      segments.push(segment);
    }
    hasScan ||= marker === MARKERS.startOfScan;
    offset += segment.length;
  }
  return null;
};
