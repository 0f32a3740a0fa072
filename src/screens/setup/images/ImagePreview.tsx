import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Touchable } from '../../../components/Touchable';
import type { DraftImage } from '../../../store';
import { createThemedStyles, radii } from '../../../theme';

type Props = {
  image: DraftImage;
  /** Names the image for screen readers. */
  name: string;
  resizeMode: 'cover' | 'contain';
  /** The uploaded share, while an upload is running. */
  progress: number | undefined;
  onRetry: () => void;
};

/** The bar starts filled this far, so that it reads as a bar before the first byte is sent. */
const MIN_VISIBLE_PERCENT = 8;

/** Fills its parent with `image`, and covers it with the progress of its upload or with Retry. */
export function ImagePreview({ image, name, resizeMode, progress, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localImage, url } = image;
  const percent = Math.round((progress ?? 0) * 100);
  const brokenImage = (
    <View style={styles.layer}>
      <Icon icon={ImageOff} color="textMuted" />
    </View>
  );
  return (
    <>
      {/* The local file shows until the upload loads, and the upload outlives the local file. */}
      {localImage && (
        <Image
          aria-hidden
          source={{ uri: localImage.uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {url !== null && (
        <RemoteImage path={url} size="card" resizeMode={resizeMode} fallback={brokenImage} />
      )}
      {progress !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={t('setup.images.progress', { name })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.layer, styles.scrim]}
        >
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]} />
          </View>
        </View>
      )}
      {progress === undefined && url === null && (
        <Touchable
          label={t('setup.images.retry', { name })}
          onPress={onRetry}
          style={[styles.layer, styles.scrim]}
        >
          <Icon icon={RotateCw} color="onPrimary" />
          <AppText
            variant="caption"
            font="semiBold"
            color="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: 2 },
  scrim: { backgroundColor: colors.photoScrim },
  track: { width: '72%', borderRadius: radii.round, backgroundColor: colors.onPhotoMuted },
  bar: { height: 5, borderRadius: radii.round, backgroundColor: colors.onPrimary },
}));
