import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '../../../api/generated/limits';
import { FormGroup } from '../../../components/form/FormGroup';
import { IconCircle } from '../../../components/IconCircle';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import type { DraftImage, ProfileFormValues } from '../../../store';
import { createThemedStyles, radii, sizes } from '../../../theme';
import { DeviceNoticeText } from '../form/DeviceNoticeText';
import { validatePhotos } from '../form/validation';
import { AddImageTile } from './AddImageTile';
import { ImagePreview } from './ImagePreview';
import type { ImageUploads } from './useImageUploads';

type Props = {
  control: Control<ProfileFormValues>;
  uploads: ImageUploads;
  onAdd: () => void;
};

type TileProps = {
  photo: DraftImage;
  index: number;
  uploads: ImageUploads;
  onMakeLead: () => void;
};

function PhotoTile({ photo, index, uploads, onMakeLead }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  const isUploaded = photo.url !== null;
  return (
    <View style={styles.tile}>
      <ImagePreview
        image={photo}
        name={t('setup.images.photo', { number })}
        resizeMode="cover"
        progress={uploads.progressByKey[photo.key]}
        onRetry={() => uploads.retryUpload('photos', photo)}
      />
      {isUploaded && index === 0 && (
        <View style={styles.leadTag}>
          <Tag label={t('setup.images.lead')} tone="onPhoto" />
        </View>
      )}
      {isUploaded && index > 0 && (
        <Touchable
          label={t('setup.images.makeLead', { number })}
          onPress={onMakeLead}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Touchable
        label={t('setup.images.removePhoto', { number })}
        onPress={() => uploads.removeImage('photos', photo)}
        style={styles.remove}
      >
        <IconCircle icon={X} size={26} color="onPhotoControl" backgroundColor="photoControl" />
      </Touchable>
    </View>
  );
}

function getHintKey(photoCount: number) {
  if (photoCount === 0) {
    return 'setup.images.noPhotoHint';
  }
  return photoCount === 1 ? 'setup.images.singlePhotoHint' : 'setup.images.leadHint';
}

export function PhotosField({ control, uploads, onAdd }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const photos = field.value;
  const settledPhotos = photos.filter(photo => uploads.progressByKey[photo.key] === undefined);
  const maxCount = limits.photoMaxCount;
  const freeCount = maxCount - photos.length;
  return (
    <FormGroup
      ref={field.ref}
      label={t('setup.images.photos')}
      note={t('form.selectionCount', { selectedCount: photos.length, maxCount })}
      hint={t(getHintKey(photos.length))}
      error={validatePhotos(settledPhotos) ?? fieldState.error?.message}
    >
      <DeviceNoticeText notice={uploads.notices.photos} />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            index={index}
            uploads={uploads}
            onMakeLead={() => field.onChange([photo, ...photos.filter(other => other !== photo)])}
          />
        ))}
        {freeCount > 0 && (
          <AddImageTile
            label={t('setup.images.addPhotos')}
            isBusy={uploads.preparingName === 'photos'}
            onPress={onAdd}
            style={styles.tile}
          />
        )}
        {Array.from({ length: freeCount - 1 }, (_, index) => (
          <View key={index} style={styles.tile} />
        ))}
      </View>
    </FormGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    // Yoga ignores `aspectRatio` when it stretches the items of a wrapping row.
    alignItems: 'flex-start',
    rowGap: 10,
  },
  tile: {
    width: '31.4%',
    aspectRatio: 0.8,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  leadTag: { position: 'absolute', bottom: 6, left: 6 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
}));
