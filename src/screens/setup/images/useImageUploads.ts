import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import { useServices } from '../../../services/ServicesContext';
import type { ImageSource, LocalImage } from '../../../services/types';
import {
  checkImageRemoved,
  deleteImage,
  type DraftImage,
  isRefusal,
  type ProfileFormValues,
  toApiFailure,
  uploadImage,
  useAppDispatch,
} from '../../../store';
import type { DeviceNotice } from '../form/DeviceNoticeText';
import { getImages, type ImageFieldName, updateImages } from './imageFields';

export type ImageUploads = ReturnType<typeof useImageUploads>;

/** Refusals of the file itself, which a retry cannot fix. */
const UNUSABLE_FILE_CODES = [
  'invalid_image',
  'image_dimensions_too_large',
  'payload_too_large',
] as const;

/**
 * Picks, compresses and uploads the images of `form`. An image with neither a `url` nor an entry in
 * `progressByKey` has failed, which also covers an upload that a restart interrupted.
 */
export function useImageUploads(form: UseFormReturn<ProfileFormValues>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { images: imageService } = useServices();
  const [requestsByKey] = useState(() => new Map<string, { abort(): void }>());
  const [progressByKey, setProgressByKey] = useState<Record<string, number | undefined>>({});
  const [preparingName, setPreparingName] = useState<ImageFieldName | null>(null);
  const [notices, setNotices] = useState<Partial<Record<ImageFieldName, DeviceNotice>>>({});

  useEffect(() => () => requestsByKey.forEach(request => request.abort()), [requestsByKey]);

  function setProgress(key: string, fraction: number | undefined) {
    setProgressByKey(current => ({ ...current, [key]: fraction }));
  }

  function showNotice(name: ImageFieldName, message: string, isPermissionDenied = false) {
    setNotices({ [name]: { message, isPermissionDenied } });
  }

  function removeImage(name: ImageFieldName, { key, mediaId }: DraftImage) {
    requestsByKey.get(key)?.abort();
    updateImages(form, name, images => images.filter(image => image.key !== key));
    if (mediaId !== null) {
      void dispatch(deleteImage(mediaId));
    }
  }

  async function compressImage(name: ImageFieldName, image: LocalImage) {
    const result = await imageService.compressImage(image);
    if (result.status === 'compressed') {
      return result.image;
    }
    showNotice(name, t(`setup.images.${result.status}`));
    return null;
  }

  async function startUpload(name: ImageFieldName, draftImage: DraftImage, file: LocalImage) {
    const { key } = draftImage;
    const request = dispatch(
      uploadImage({
        image: file,
        // A progress event can arrive after the request has ended.
        onProgress: fraction => requestsByKey.has(key) && setProgress(key, fraction),
      }),
    );
    requestsByKey.set(key, request);
    setProgress(key, 0);
    try {
      const { id: mediaId, url } = await request.unwrap();
      updateImages(form, name, images =>
        images.map(image => (image.key === key ? { ...image, url, mediaId } : image)),
      );
    } catch (error) {
      const refusalCode = UNUSABLE_FILE_CODES.find(code => isRefusal(toApiFailure(error), code));
      if (refusalCode) {
        removeImage(name, draftImage);
        showNotice(name, t(`errors.${refusalCode}`));
      }
    } finally {
      requestsByKey.delete(key);
      setProgress(key, undefined);
    }
  }

  function addImage(name: ImageFieldName, localImage: LocalImage, file: LocalImage) {
    if (name === 'logo') {
      getImages(form, name).forEach(previousLogo => removeImage(name, previousLogo));
    }
    const image = { key: nanoid(), localImage, url: null, mediaId: null };
    updateImages(form, name, images => [...images, image]);
    void startUpload(name, image, file);
  }

  async function addImages(name: ImageFieldName, source: ImageSource) {
    setNotices({});
    const maxCount = name === 'logo' ? 1 : limits.photoMaxCount - getImages(form, name).length;
    const result = await imageService.pickImages(source, maxCount);
    if (result.status === 'picked') {
      setPreparingName(name);
      // One at a time: each decoded camera image takes tens of megabytes.
      for (const pickedImage of result.images.slice(0, maxCount)) {
        const file = await compressImage(name, pickedImage);
        if (file) {
          addImage(name, pickedImage, file);
        }
      }
      setPreparingName(null);
    } else if (result.status !== 'cancelled') {
      showNotice(name, t(`setup.images.${result.status}.${source}`), result.status === 'denied');
    }
  }

  /** Compresses again, which detects a file that the system has purged from its cache. */
  async function retryUpload(name: ImageFieldName, image: DraftImage) {
    setNotices({});
    setProgress(image.key, 0);
    form.clearErrors(name);
    const file = image.localImage && (await compressImage(name, image.localImage));
    if (file) {
      await startUpload(name, image, file);
    } else {
      setProgress(image.key, undefined);
      removeImage(name, image);
    }
  }

  // The server removes an upload that no profile references, so a resumed draft can outlive one.
  const restoreRemovedUploads = useEffectEvent(async () => {
    for (const name of ['logo', 'photos'] as const) {
      for (const image of getImages(form, name)) {
        if (image.mediaId !== null && (await dispatch(checkImageRemoved(image.mediaId)).unwrap())) {
          const localOnlyImage = { ...image, url: null, mediaId: null };
          updateImages(form, name, images =>
            images.map(other => (other.key === image.key ? localOnlyImage : other)),
          );
          await retryUpload(name, localOnlyImage);
        }
      }
    }
  });

  useEffect(() => {
    void restoreRemovedUploads();
  }, []);

  const isUploading = Object.values(progressByKey).some(fraction => fraction !== undefined);
  return {
    progressByKey,
    preparingName,
    notices,
    isBusy: isUploading || preparingName !== null,
    addImages,
    retryUpload,
    removeImage,
  };
}
