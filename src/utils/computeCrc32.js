import { ZipPassThrough } from 'fflate';

/** Returns the zip checksum of `bytes`, as a signed 32-bit integer. */
export const computeCrc32 = bytes => {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
};
