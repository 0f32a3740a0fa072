import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Profile } from '../../api/generated/schema';
import { ProfilePhoto } from '../../components/ProfilePhoto';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii } from '../../theme';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { StatusBarScrim } from './StatusBarScrim';

type Props = {
  profile: Profile;
  height: number;
};

export function PhotoCarousel({ profile, height }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const { photoUrls } = profile;
  return (
    <View style={{ height }}>
      <PhotoPager
        photoUrls={photoUrls}
        onChangeIndex={setCurrentIndex}
        renderPhoto={(_, index) => (
          <Touchable
            label={t('detail.openPhoto', { position: index + 1, total: photoUrls.length })}
            onPress={() => setOpenedIndex(index)}
          >
            <ProfilePhoto
              profile={profile}
              photoIndex={index}
              coverLogoSize={height * 0.32}
              style={{ width, height }}
            />
          </Touchable>
        )}
      />
      <StatusBarScrim />
      {photoUrls.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photoUrls.map((_, index) => (
            <View key={index} style={[styles.dot, index === currentIndex && styles.currentDot]} />
          ))}
        </View>
      )}
      {openedIndex !== null && (
        <PhotoViewer
          profile={profile}
          initialIndex={openedIndex}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dots: {
    position: 'absolute',
    bottom: radii.card + 10,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.onPhotoMuted },
  currentDot: { width: 18, backgroundColor: colors.photoControl },
}));
