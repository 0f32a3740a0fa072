import { renderLogo, renderPhoto } from '../../dev/seed/images/renderImages';
import { getMember } from '../../dev/seed/members';
import type { ImageFile } from './Device';

/** Returns the logo of the seed member `seedName`, for `device.pickImages`. */
export async function createLogoFile(seedName: string): Promise<ImageFile> {
  const buffer = await renderLogo(getMember(seedName).logo);
  return { name: 'logo.png', mimeType: 'image/png', buffer };
}

/** Returns the photos of the seed member `seedName`, for `device.pickImages`. */
export function createPhotoFiles(seedName: string): Promise<ImageFile[]> {
  return Promise.all(
    getMember(seedName).photos.map(async (photo, index) => ({
      name: `photo${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await renderPhoto(photo),
    })),
  );
}
