import type { UseFormReturn } from 'react-hook-form';
import type { DraftImage, ProfileFormValues } from '../../../store';

export type ImageFieldName = 'logo' | 'photos';

type Form = UseFormReturn<ProfileFormValues>;

/** Reads the logo or the photos as a list. */
export function getImages(form: Form, name: ImageFieldName): DraftImage[] {
  const { logo, photos } = form.getValues();
  if (name === 'photos') {
    return photos;
  }
  return logo ? [logo] : [];
}

/** Replaces the logo or the photos with what `update` makes of their current list. */
export function updateImages(
  form: Form,
  name: ImageFieldName,
  update: (images: DraftImage[]) => DraftImage[],
): void {
  const images = update(getImages(form, name));
  form.setValue(name, name === 'logo' ? (images[0] ?? null) : images, { shouldDirty: true });
  form.clearErrors(name);
}
