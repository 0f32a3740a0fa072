import type { ImageSize } from '../api/generated/schema';

/** Returns the absolute URL of the server-relative `path` at the given `size`. */
export function getMediaUrl(apiUrl: string, path: string, size: ImageSize): string {
  return `${apiUrl}${path}?size=${size}`;
}
