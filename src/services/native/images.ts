import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS } from 'react-native-permissions';
import type { ImagePickResult, ImageService } from '../types';
import { compressWithEncoder, type ImageEncoder } from './compression';
import { requestPermission } from './permissions';

function toPickResult(response: ImagePickerResponse, maxCount: number): ImagePickResult {
  if (response.errorCode) {
    return { status: response.errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  // Android's picker enforces `selectionLimit` only from version 13.
  const pickedImages = (response.assets ?? [])
    .flatMap(({ uri, type = 'image/jpeg' }) => (uri ? [{ uri, mimeType: type }] : []))
    .slice(0, maxCount);
  return pickedImages.length > 0
    ? { status: 'picked', images: pickedImages }
    : { status: 'cancelled' };
}

async function takePhoto(): Promise<ImagePickResult> {
  // Android starts the camera app, which needs no permission unless the manifest declares CAMERA.
  const permission =
    Platform.OS === 'ios' ? await requestPermission(PERMISSIONS.IOS.CAMERA) : 'granted';
  return permission === 'granted'
    ? toPickResult(await launchCamera({ mediaType: 'photo' }), 1)
    : { status: permission };
}

/** The system's photo picker needs no permission. */
async function pickFromGallery(maxCount: number): Promise<ImagePickResult> {
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
  return toPickResult(response, maxCount);
}

const encodeImage: ImageEncoder = async (image, { mimeType, maxEdgePixels, quality }) => {
  const rotation = 0;
  const outputPath = null;
  const keepsMetadata = false;
  const { uri, size } = await ImageResizer.createResizedImage(
    image.uri,
    maxEdgePixels,
    maxEdgePixels,
    mimeType === 'image/png' ? 'PNG' : 'JPEG',
    quality,
    rotation,
    outputPath,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, byteCount: size };
};

export const images: ImageService = {
  pickImages: (source, maxCount) => (source === 'camera' ? takePhoto() : pickFromGallery(maxCount)),
  compressImage: image => compressWithEncoder(image, encodeImage),
  async createUploadBody({ uri, mimeType }) {
    // Rejects if the system has purged the file, which the upload would report as a network error.
    await Image.getSize(uri);
    const body = new FormData();
    body.append('file', { uri, type: mimeType, name: 'image' });
    return body;
  },
};
