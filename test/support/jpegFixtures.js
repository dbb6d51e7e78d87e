import { readFileSync } from 'node:fs';

export const BASELINE_JPEG = readFileSync('test/fixtures/baseline.jpg');
export const PROGRESSIVE_JPEG = readFileSync('test/fixtures/progressive.jpg');

export const MARKERS = { app1: 0xe1, app2: 0xe2, app13: 0xed, comment: 0xfe };

// A big-endian TIFF structure whose GPS directory holds 38° 30′ N, 9° 15′ W.
const EXIF_HEX = [
  '4d4d002a 00000008',
  '0001 8825 0004 00000001 0000001a 00000000',
  '0004',
  '0001 0002 00000002 4e000000',
  '0002 0005 00000003 00000050',
  '0003 0002 00000002 57000000',
  '0004 0005 00000003 00000068',
  '00000000',
  '00000026 00000001 0000001e 00000001 00000000 00000001',
  '00000009 00000001 0000000f 00000001 00000000 00000001',
];

const XMP_PACKET = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
      exif:GPSLatitude="38,30.0N" exif:GPSLongitude="9,15.0W"/>
  </rdf:RDF>
</x:xmpmeta>`;

export const buildSegment = (marker, ...parts) => {
  const payload = Buffer.concat(parts.map(part => Buffer.from(part)));
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
};

/** The default `offset` is directly after the start marker. */
export const insertBytes = (jpeg, bytes, offset = 2) =>
  Buffer.concat([
    jpeg.subarray(0, offset),
    Buffer.from(bytes),
    jpeg.subarray(offset),
  ]);

/** BASELINE_JPEG with a position in both EXIF and XMP. */
export const JPEG_WITH_LOCATION = insertBytes(
  BASELINE_JPEG,
  Buffer.concat([
    buildSegment(
      MARKERS.app1,
      'Exif\0\0',
      Buffer.from(EXIF_HEX.join('').replaceAll(' ', ''), 'hex'),
    ),
    buildSegment(MARKERS.app1, 'http://ns.adobe.com/xap/1.0/\0', XMP_PACKET),
  ]),
);
