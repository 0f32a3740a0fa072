import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { Logo } from '../../components/Logo';
import { Tag } from '../../components/Tag';
import { selectOwnProfile, useAppSelector } from '../../store';
import { createThemedStyles, radii } from '../../theme';

type Props = {
  isEmailVerified: boolean;
};

/** Explains the "Verified" badge for the member's own website, and the e-mail reminders. */
export function VerificationBenefits({ isEmailVerified }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useAppSelector(selectOwnProfile);
  if (profile === null) {
    return null;
  }
  const { name, logoUrl, website, verifiedDomain } = profile;
  const domain =
    verifiedDomain ??
    (website === null ? t('me.verifyEmail.exampleDomain') : getWebsiteHost(website));
  const isBadgeMissing = isEmailVerified && verifiedDomain === null;

  function getBadgeText() {
    if (verifiedDomain !== null) {
      return t('me.verifyEmail.badgeShown', { domain });
    }
    return t(
      website === null ? 'me.verifyEmail.badgeNeedsWebsite' : 'me.verifyEmail.badgeNeedsDomain',
      { domain },
    );
  }

  return (
    <>
      {!isBadgeMissing && (
        <View style={styles.preview}>
          <Logo name={name} logoUrl={logoUrl} size={64} />
          <AppText variant="heading" align="center">
            {name}
          </AppText>
          <Tag label={t('profile.verified', { domain })} icon={BadgeCheck} tone="onPhoto" />
        </View>
      )}
      <IconNote
        icon={BadgeCheck}
        title={t(isBadgeMissing ? 'me.verifyEmail.badgeMissingTitle' : 'me.verifyEmail.badgeTitle')}
        text={getBadgeText()}
      />
      <Button
        label={t(website === null ? 'me.verifyEmail.addWebsite' : 'me.verifyEmail.changeWebsite')}
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconNote
        icon={Mail}
        title={t('me.verifyEmail.reminderTitle')}
        text={t('me.verifyEmail.reminderText')}
      />
      <IconNote
        icon={EyeOff}
        title={t('me.verifyEmail.privateTitle')}
        text={t('me.verifyEmail.privateText')}
      />
    </>
  );
}

function getWebsiteHost(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?([^/?#:]+).*$/i, '$2');
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    alignItems: 'center',
    gap: 8,
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));
