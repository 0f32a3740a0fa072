import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { images } from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const IMAGE = { uri: 'file:///cache/logo.png', mimeType: 'image/png' };
const ASSET = { uri: IMAGE.uri, type: IMAGE.mimeType };

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
});

describe.each([
  ['gallery', launchImageLibrary],
  ['camera', launchCamera],
])('pickImages from the %s', (source, launchPicker) => {
  test('returns the picked image', async () => {
    launchPicker.mockResolvedValue({ assets: [ASSET] });

    expect(await images.pickImages(source, 1)).toEqual({ status: 'picked', images: [IMAGE] });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('maps the response %j to %s', async (response, status) => {
    launchPicker.mockResolvedValue(response);

    expect(await images.pickImages(source, 1)).toEqual({ status });
  });
});

test('returns at most maxCount images when the picker ignores its limit', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  const result = await images.pickImages('gallery', 2);

  expect(result.images).toHaveLength(2);
});

test('opens the gallery without a permission prompt', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await images.pickImages('gallery', 1);

  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('a camera permission that is %s gives %s on iOS only', async (permission, status) => {
  request.mockResolvedValue(permission);
  launchCamera.mockResolvedValue({ assets: [ASSET] });

  const result = await images.pickImages('camera', 1);

  expect(result.status).toBe(Platform.OS === 'ios' ? status : 'picked');
});

describe('compressImage', () => {
  test('fits a PNG into 1600 pixels as a PNG, without metadata or enlargement', async () => {
    ImageResizer.createResizedImage.mockResolvedValue({ uri: 'file:///small.png', size: 10 });

    const result = await images.compressImage(IMAGE);

    expect(result.image).toEqual({ uri: 'file:///small.png', mimeType: 'image/png' });
    expect(ImageResizer.createResizedImage.mock.calls).toEqual([
      [IMAGE.uri, 1600, 1600, 'PNG', 100, 0, null, false, { mode: 'contain', onlyScaleDown: true }],
    ]);
  });

  test('reports too_large when every output exceeds the limit', async () => {
    ImageResizer.createResizedImage.mockResolvedValue({ uri: 'file:///big.png', size: 2_000_000 });

    expect(await images.compressImage(IMAGE)).toEqual({ status: 'too_large' });
  });

  test('reports unreadable for a purged or corrupt file', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

    expect(await images.compressImage(IMAGE)).toEqual({ status: 'unreadable' });
  });
});

describe('createUploadBody', () => {
  test('references the file in the part "file"', async () => {
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1, height: 1 });
    const append = jest.spyOn(FormData.prototype, 'append');

    await images.createUploadBody(IMAGE);

    expect(append).toHaveBeenCalledWith('file', { ...ASSET, name: 'image' });
  });

  test('rejects a purged file', async () => {
    jest.spyOn(Image, 'getSize').mockRejectedValue(new Error('No such file'));

    await expect(images.createUploadBody(IMAGE)).rejects.toThrow('No such file');
  });
});
