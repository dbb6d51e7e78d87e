export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;

export const encodeUtf8 = text => new TextEncoder().encode(text);

export const concatBytes = parts => {
  const bytes = new Uint8Array(
    parts.reduce((byteCount, part) => byteCount + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
};

export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
