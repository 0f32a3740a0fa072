import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { View } from 'react-native';
import type { MatchPartner } from '../api/generated/schema';
import { createThemedStyles, LOGO_RADIUS_RATIO } from '../theme';
import { Icon } from './Icon';
import { Logo } from './Logo';

type Props = {
  partner: MatchPartner;
  size: number;
};

/** The logo of a match partner, or a neutral icon for a deleted account. */
export function PartnerLogo({ partner, size }: Props) {
  const styles = useStyles();
  if (partner.status !== 'deleted') {
    return <Logo name={partner.name} logoUrl={partner.logoUrl} size={size} />;
  }
  return (
    <View
      style={[
        styles.deleted,
        { width: size, height: size, borderRadius: size * LOGO_RADIUS_RATIO },
      ]}
    >
      <Icon icon={UserRoundX} size={size / 2} color="textMuted" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  deleted: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.divider },
}));
