import ImageUp from 'lucide-react-native/icons/image-up';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { FormGroup } from '../../../components/form/FormGroup';
import type { ProfileFormValues } from '../../../store';
import { createThemedStyles, LOGO_RADIUS_RATIO } from '../../../theme';
import { DeviceNoticeText } from '../form/DeviceNoticeText';
import { validateLogo } from '../form/validation';
import { AddImageTile } from './AddImageTile';
import { ImagePreview } from './ImagePreview';
import type { ImageUploads } from './useImageUploads';

type Props = {
  control: Control<ProfileFormValues>;
  uploads: ImageUploads;
  onAdd: () => void;
};

const LOGO_SIZE = 92;

export function LogoField({ control, uploads, onAdd }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'logo' });
  const logo = field.value;
  const progress = logo ? uploads.progressByKey[logo.key] : undefined;
  const uploadError = logo && progress === undefined ? validateLogo(logo) : undefined;
  const isPreparing = uploads.preparingName === 'logo';
  return (
    <FormGroup
      ref={field.ref}
      label={t('setup.images.logo')}
      error={uploadError ?? fieldState.error?.message}
    >
      {logo ? (
        <View style={styles.row}>
          <View style={styles.tile}>
            <ImagePreview
              image={logo}
              name={t('setup.images.logo')}
              resizeMode="contain"
              progress={progress}
              onRetry={() => uploads.retryUpload('logo', logo)}
            />
          </View>
          <View style={styles.side}>
            <Chip
              label={t('setup.images.changeLogo')}
              icon={ImageUp}
              isDisabled={isPreparing}
              onPress={onAdd}
            />
          </View>
        </View>
      ) : (
        <View style={styles.row}>
          <AddImageTile
            label={t('setup.images.addLogo')}
            isBusy={isPreparing}
            onPress={onAdd}
            style={styles.tile}
          />
          <AppText variant="detail" color="textMuted" style={styles.side}>
            {t('setup.images.logoHint')}
          </AppText>
        </View>
      )}
      <DeviceNoticeText notice={uploads.notices.logo} />
    </FormGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  tile: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    overflow: 'hidden',
    borderRadius: LOGO_SIZE * LOGO_RADIUS_RATIO,
    backgroundColor: colors.surfaceMuted,
  },
  side: { flexShrink: 1 },
}));
