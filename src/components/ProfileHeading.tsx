import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../api/generated/schema';
import { joinWithDots } from '../utils/formatProfile';
import { AppText } from './AppText';
import { Logo } from './Logo';
import { useCityName } from './useCityName';

type Props = {
  profile: Profile;
  /** Follows the kind and the city. */
  note?: string;
  /** Limits the lines, for a card of fixed height. */
  isTruncated?: boolean;
  logoSize?: number;
};

/** Longer names are set smaller, so that more of them fits. */
const MAX_LARGE_NAME_LENGTH = 22;

export function ProfileHeading({ profile, note, isTruncated = false, logoSize = 48 }: Props) {
  const { t } = useTranslation();
  const cityName = useCityName(profile);
  return (
    <View style={styles.row}>
      <Logo name={profile.name} logoUrl={profile.logoUrl} size={logoSize} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={profile.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'cardName'}
          font="bold"
          numberOfLines={isTruncated ? 2 : undefined}
          isCompact={isTruncated}
        >
          {profile.name}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={isTruncated ? 1 : undefined}
          isCompact={isTruncated}
        >
          {joinWithDots([t(`enums.kind.${profile.kind}`), cityName, note])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
});
