import nodeCrypto from 'node:crypto';
import { createCryptoPrimitives } from '../../src/services/createCryptoPrimitives';

const wrapInBuffer = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const createNodeCrypto = () => ({
  ...createCryptoPrimitives(nodeCrypto),
  encodeBase64: bytes => wrapInBuffer(bytes).toString('base64'),
  decodeBase64: text => Buffer.from(text, 'base64'),
  decodeUtf8: bytes => wrapInBuffer(bytes).toString('utf8'),
});
