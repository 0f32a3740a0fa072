import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Profile } from '../api/generated/schema';
import { createThemedStyles, shadows } from '../theme';
import { getMonogramColor } from '../utils/monogram';
import { Logo } from './Logo';
import { RemoteImage } from './RemoteImage';
import { RingBackdrop } from './RingBackdrop';

type Props = {
  profile: Pick<Profile, 'name' | 'logoUrl' | 'photoUrls'>;
  photoIndex?: number;
  /** The size of the logo on a drawn cover. 0 leaves it out. */
  coverLogoSize?: number;
  style?: StyleProp<ViewStyle>;
};

/** A photo of a profile. A photo that is the logo, or fails to load, becomes a drawn cover. */
export function ProfilePhoto({ profile, photoIndex = 0, coverLogoSize = 112, style }: Props) {
  const styles = useStyles();
  const { name, logoUrl, photoUrls } = profile;
  const photoUrl = photoUrls[photoIndex] ?? null;
  const cover = (
    <View style={[styles.cover, { backgroundColor: getMonogramColor(name) }]}>
      <RingBackdrop />
      {coverLogoSize > 0 && (
        <Logo name={name} logoUrl={logoUrl} size={coverLogoSize} style={styles.coverLogo} />
      )}
    </View>
  );
  return (
    <View style={[styles.photo, style]}>
      <RemoteImage path={photoUrl === logoUrl ? null : photoUrl} size="card" fallback={cover} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  coverLogo: { borderWidth: 3, borderColor: colors.onPrimary, boxShadow: shadows.card },
}));
