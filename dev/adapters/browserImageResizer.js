import { createFakeImageResizer } from '../../test/fakes/fakeImageResizer';

const MAX_QUALITY = 100;

const encodeWithCanvas = async (bytes, { maxSide, quality }) => {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / MAX_QUALITY,
  });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
};

export const createBrowserImageResizer = fileSystem =>
  createFakeImageResizer(fileSystem, encodeWithCanvas);
