import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Profile } from '../api/generated/schema';
import { Tag } from './Tag';
import { WrapRow } from './WrapRow';

type Props = {
  profile: Profile;
  tone: 'neutral' | 'onPhoto';
  style?: StyleProp<ViewStyle>;
};

/** The verified domain and "Open to all industries", where they apply. */
export function ProfileBadges({ profile: { verifiedDomain, investor }, tone, style }: Props) {
  const { t } = useTranslation();
  if (!verifiedDomain && !investor?.isOpenToAllIndustries) {
    return null;
  }
  return (
    <WrapRow style={style}>
      {verifiedDomain && (
        <Tag
          tone={tone}
          icon={BadgeCheck}
          label={t('profile.verified', { domain: verifiedDomain })}
        />
      )}
      {investor?.isOpenToAllIndustries && (
        <Tag tone={tone} icon={Shapes} label={t('profile.openToAllIndustries')} />
      )}
    </WrapRow>
  );
}
