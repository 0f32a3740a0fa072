import { compressWithEncoder, type ImageEncoder } from '../../../src/services/native/compression';
import type { ImageService, ImageSource, LocalImage } from '../../../src/services/types';
import { isPermissionGranted } from './permissions';

function chooseFiles(source: ImageSource, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = source === 'gallery' && maxCount > 1;
  if (source === 'camera') {
    input.capture = 'environment';
  }
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readImage(image: LocalImage): Promise<Blob> {
  const response = await fetch(image.uri);
  return response.blob();
}

const encodeImage: ImageEncoder = async (image, { mimeType, maxEdgePixels, quality }) => {
  const bitmap = await createImageBitmap(await readImage(image));
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: mimeType, quality: quality / 100 });
  return { uri: URL.createObjectURL(blob), byteCount: blob.size };
};

/** Local images are object URLs. A reload invalidates them, like a purged cache directory. */
export const images: ImageService = {
  async pickImages(source, maxCount) {
    if (!isPermissionGranted(source)) {
      return { status: 'denied' };
    }
    const files = await chooseFiles(source, maxCount);
    if (files.length === 0) {
      return { status: 'cancelled' };
    }
    return {
      status: 'picked',
      images: files.map(file => ({ uri: URL.createObjectURL(file), mimeType: file.type })),
    };
  },
  compressImage: image => compressWithEncoder(image, encodeImage),
  async createUploadBody(image) {
    const body = new FormData();
    body.append('file', await readImage(image));
    return body;
  },
};
