import { crc32 } from 'node:zlib';
import { computeCrc32 } from '../../src/utils/computeCrc32';

const BYTES = Uint8Array.from(
  { length: 300000 },
  (_, index) => index ** 2 % 257,
);

describe('computeCrc32', () => {
  it('returns the standard check value, 0xcbf43926, as a signed integer', () => {
    expect(computeCrc32(Buffer.from('123456789'))).toBe(-873187034);
  });

  it.each([0, 1, 3, 4, 5, 299999])(
    'matches zlib for an unaligned view of %i bytes',
    byteCount => {
      const bytes = BYTES.subarray(1, 1 + byteCount);
      const [expectedCrc] = Int32Array.of(crc32(bytes));

      expect(computeCrc32(bytes)).toBe(expectedCrc);
    },
  );
});
