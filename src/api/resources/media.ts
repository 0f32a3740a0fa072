import type { CallOptions, Client } from '../client';
import type { Media } from '../generated/schema';

const UPLOAD_TIMEOUT_MS = 180_000;

type UploadOptions = Pick<CallOptions, 'signal'> & {
  /** Receives the uploaded share of the body, from 0 to 1. */
  onProgress?(fraction: number): void;
};

export function createMediaResource(client: Client) {
  return {
    uploadMedia: (data: FormData, { signal, onProgress }: UploadOptions) =>
      client<Media>({
        method: 'POST',
        url: '/media',
        data,
        // Without it, axios on Android sends the body as application/x-www-form-urlencoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
      }),

    getThumbnail: (mediaId: string) =>
      client<ArrayBuffer>({
        url: `/media/${mediaId}`,
        params: { size: 'thumbnail' },
        responseType: 'arraybuffer',
      }),

    deleteMedia: (mediaId: string) => client({ method: 'DELETE', url: `/media/${mediaId}` }),
  };
}
