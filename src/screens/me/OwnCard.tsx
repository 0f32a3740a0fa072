import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnProfile } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { ProfileBadges } from '../../components/ProfileBadges';
import { ProfilePhoto } from '../../components/ProfilePhoto';
import { Tag } from '../../components/Tag';
import { useCityName } from '../../components/useCityName';
import { WrapRow } from '../../components/WrapRow';
import { createThemedStyles, radii } from '../../theme';
import { formatFunding, joinWithDots } from '../../utils/formatProfile';

type Props = {
  profile: OwnProfile;
};

const LOGO_SIZE = 68;

export function OwnCard({ profile }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const cityName = useCityName(profile);
  const summary = joinWithDots([
    profile.startup ? t(`enums.stage.${profile.startup.stage}`) : t(`enums.kind.${profile.kind}`),
    formatFunding(t, profile),
    cityName,
  ]);
  return (
    <View style={styles.card}>
      <ProfilePhoto profile={profile} coverLogoSize={0} style={styles.banner} />
      <View style={styles.body}>
        <View style={styles.logoRow}>
          <Logo
            name={profile.name}
            logoUrl={profile.logoUrl}
            size={LOGO_SIZE}
            style={styles.logo}
          />
          {profile.status === 'paused' ? (
            <Tag label={t('me.card.paused')} icon={EyeOff} />
          ) : (
            <Tag label={t('me.card.live')} icon={Eye} tone="success" />
          )}
        </View>
        <AppText variant="cardName">{profile.name}</AppText>
        <AppText variant="detail" color="textMuted">
          {summary}
        </AppText>
        <ProfileBadges profile={profile} tone="neutral" style={styles.badges} />
        <WrapRow style={styles.buttons}>
          <Button
            label={t('me.card.preview')}
            variant="secondary"
            isSmall
            style={styles.button}
            onPress={() =>
              navigation.navigate('ProfileDetail', { profileId: profile.id, source: 'preview' })
            }
          />
          <Button
            label={t('me.card.edit')}
            isSmall
            style={styles.button}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </WrapRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  banner: { width: '100%', aspectRatio: 2.8 },
  body: { gap: 2, paddingHorizontal: 16, paddingBottom: 16 },
  logoRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -28,
    marginBottom: 4,
  },
  logo: { marginLeft: -3, borderWidth: 3, borderColor: colors.surface },
  badges: { marginTop: 6 },
  buttons: { marginTop: 12 },
  button: { flexGrow: 1, minWidth: '35%' },
}));
