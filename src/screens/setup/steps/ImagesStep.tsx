import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageFieldName } from '../images/imageFields';
import { ImageSourceSheet } from '../images/ImageSourceSheet';
import { LogoField } from '../images/LogoField';
import { PhotosField } from '../images/PhotosField';
import type { ImageUploads } from '../images/useImageUploads';
import type { StepProps } from './types';

type Props = StepProps & { uploads: ImageUploads };

export function ImagesStep({ form, uploads }: Props) {
  const { t } = useTranslation();
  const [fieldName, setFieldName] = useState<ImageFieldName>('logo');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(name: ImageFieldName) {
    setFieldName(name);
    setIsSheetVisible(true);
  }

  return (
    <>
      <LogoField control={form.control} uploads={uploads} onAdd={() => openSheet('logo')} />
      <PhotosField control={form.control} uploads={uploads} onAdd={() => openSheet('photos')} />
      <ImageSourceSheet
        isVisible={isSheetVisible}
        title={t(fieldName === 'logo' ? 'setup.images.addLogo' : 'setup.images.addPhotos')}
        onSelect={source => uploads.addImages(fieldName, source)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
