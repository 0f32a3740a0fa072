import { limits } from '../../api/generated/limits';
import { compressWithEncoder } from './compression';

const JPEG = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };
const PNG = { uri: 'file:///logo.png', mimeType: 'image/png' };
const OVER_LIMIT = limits.imageMaxBytes + 1;

function createEncoder(getByteCount) {
  return async (_, encoding) => ({
    uri: `${encoding.maxEdgePixels}px-quality${encoding.quality}`,
    byteCount: getByteCount(encoding),
  });
}

test('accepts an encoding of exactly the byte limit', async () => {
  const encodeImage = createEncoder(() => limits.imageMaxBytes);

  expect(await compressWithEncoder(JPEG, encodeImage)).toEqual({
    status: 'compressed',
    image: { uri: '1600px-quality85', mimeType: 'image/jpeg' },
  });
});

test('lowers the quality before the dimensions', async () => {
  const encodeImage = createEncoder(({ quality }) => (quality > 70 ? OVER_LIMIT : 1));

  const result = await compressWithEncoder(JPEG, encodeImage);

  expect(result.image.uri).toBe('1600px-quality70');
});

test('scales a PNG down to keep its transparency', async () => {
  const encodeImage = createEncoder(({ maxEdgePixels }) => (maxEdgePixels > 800 ? OVER_LIMIT : 1));

  const result = await compressWithEncoder(PNG, encodeImage);

  expect(result.image).toEqual({ uri: '800px-quality100', mimeType: 'image/png' });
});

test('converts a photographic PNG to a full-size JPEG', async () => {
  const encodeImage = createEncoder(({ mimeType }) => (mimeType === 'image/png' ? OVER_LIMIT : 1));

  const result = await compressWithEncoder(PNG, encodeImage);

  expect(result.image).toEqual({ uri: '1600px-quality85', mimeType: 'image/jpeg' });
});

test('reports too_large when no encoding fits', async () => {
  const encodeImage = createEncoder(() => OVER_LIMIT);

  expect(await compressWithEncoder(JPEG, encodeImage)).toEqual({ status: 'too_large' });
});
