import { limits } from '../../api/generated/limits';
import type { ImageCompressionResult, LocalImage } from '../types';

export type Encoding = {
  mimeType: 'image/jpeg' | 'image/png';
  maxEdgePixels: number;
  /** From 0 to 100. PNG ignores it. */
  quality: number;
};

export type ImageEncoder = (
  image: LocalImage,
  encoding: Encoding,
) => Promise<{ uri: string; byteCount: number }>;

const FULL_EDGE_PIXELS = limits.imageMaxEdgePixels;

const PNG_ENCODINGS: Encoding[] = [FULL_EDGE_PIXELS, 1080, 800].map(maxEdgePixels => ({
  mimeType: 'image/png',
  maxEdgePixels,
  quality: 100,
}));

const JPEG_ENCODINGS: Encoding[] = [
  { mimeType: 'image/jpeg', maxEdgePixels: FULL_EDGE_PIXELS, quality: 85 },
  { mimeType: 'image/jpeg', maxEdgePixels: FULL_EDGE_PIXELS, quality: 70 },
  { mimeType: 'image/jpeg', maxEdgePixels: 1200, quality: 60 },
  { mimeType: 'image/jpeg', maxEdgePixels: 800, quality: 50 },
];

const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

/**
 * Returns the first encoding of `image` that fits into `imageMaxBytes`.
 *
 * JPEG turns transparent pixels black, so a format with an alpha channel tries PNG first. An image
 * that exceeds the limit as an 800-pixel PNG is photographic, and continues as JPEG.
 */
export async function compressWithEncoder(
  image: LocalImage,
  encodeImage: ImageEncoder,
): Promise<ImageCompressionResult> {
  const encodings = MIME_TYPES_WITH_ALPHA.includes(image.mimeType)
    ? [...PNG_ENCODINGS, ...JPEG_ENCODINGS]
    : JPEG_ENCODINGS;

  try {
    for (const encoding of encodings) {
      const { uri, byteCount } = await encodeImage(image, encoding);
      if (byteCount <= limits.imageMaxBytes) {
        return { status: 'compressed', image: { uri, mimeType: encoding.mimeType } };
      }
    }
  } catch {
    return { status: 'unreadable' };
  }
  return { status: 'too_large' };
}
