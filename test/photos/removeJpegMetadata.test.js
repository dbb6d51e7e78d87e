import { removeJpegMetadata } from '../../src/photos/removeJpegMetadata';
import {
  BASELINE_JPEG,
  buildSegment,
  insertBytes,
  JPEG_WITH_LOCATION,
  MARKERS,
  PROGRESSIVE_JPEG,
} from '../support/jpegFixtures';

const START_OF_SCAN = Buffer.from([0xff, 0xda]);

const expectSameBytes = (received, expected) =>
  expect(Buffer.compare(received, expected)).toBe(0);

describe('removeJpegMetadata', () => {
  it.each([
    ['a baseline JPEG', BASELINE_JPEG],
    [
      'a scan with a restart marker',
      insertBytes(BASELINE_JPEG, [0xff, 0xd0, 0x2a], -2),
    ],
    ['a progressive JPEG', PROGRESSIVE_JPEG],
    [
      'a JPEG with a colour profile',
      insertBytes(
        BASELINE_JPEG,
        buildSegment(MARKERS.app2, 'ICC_PROFILE\0data'),
      ),
    ],
  ])('leaves %s unchanged', (_name, jpeg) => {
    expectSameBytes(removeJpegMetadata(jpeg), jpeg);
  });

  it('removes EXIF and XMP', () => {
    expectSameBytes(removeJpegMetadata(JPEG_WITH_LOCATION), BASELINE_JPEG);
  });

  it.each([
    ['IPTC', buildSegment(MARKERS.app13, 'Photoshop 3.0\0Lisbon')],
    ['a comment', buildSegment(MARKERS.comment, 'Taken at home')],
    ['a multi-picture index', buildSegment(MARKERS.app2, 'MPF\0')],
    [
      'an embedded thumbnail',
      buildSegment(MARKERS.app1, 'Exif\0\0', PROGRESSIVE_JPEG),
    ],
    ['fill bytes', [0xff, 0xff]],
  ])('removes %s', (_name, bytes) => {
    expectSameBytes(
      removeJpegMetadata(insertBytes(BASELINE_JPEG, bytes)),
      BASELINE_JPEG,
    );
  });

  it('removes a segment between the scans of a progressive JPEG', () => {
    const jpeg = insertBytes(
      PROGRESSIVE_JPEG,
      buildSegment(MARKERS.app1, 'Exif\0\0'),
      PROGRESSIVE_JPEG.lastIndexOf(START_OF_SCAN),
    );

    expectSameBytes(removeJpegMetadata(jpeg), PROGRESSIVE_JPEG);
  });

  it('removes a second image after the end marker', () => {
    const jpeg = Buffer.concat([PROGRESSIVE_JPEG, JPEG_WITH_LOCATION]);

    expectSameBytes(removeJpegMetadata(jpeg), PROGRESSIVE_JPEG);
  });

  it.each([
    ['an empty file', []],
    ['a PNG signature', [0x89, 0x50, 0x4e, 0x47]],
    ['markers without a scan', [0xff, 0xd8, 0xff, 0xd9]],
    ['a segment of length 0', [0xff, 0xd8, 0xff, 0xe1, 0, 0]],
    ['a file that ends in a marker', BASELINE_JPEG.subarray(0, 3)],
    ['a file that ends in a segment', BASELINE_JPEG.subarray(0, 40)],
    ['a file that ends in its scan', BASELINE_JPEG.subarray(0, -100)],
  ])('returns null for %s', (_name, bytes) => {
    expect(removeJpegMetadata(Uint8Array.from(bytes))).toBeNull();
  });
});
