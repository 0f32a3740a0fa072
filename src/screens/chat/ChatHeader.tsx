import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MatchPartner } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PartnerLogo } from '../../components/PartnerLogo';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { selectSuggestion, useAppSelector } from '../../store';
import { createThemedStyles, sizes } from '../../theme';
import { formatFunding, joinWithDots } from '../../utils/formatProfile';
import { getPartnerName } from '../../utils/partnerName';

type Props = {
  /** Undefined until the match is loaded. */
  partner: MatchPartner | undefined;
  onBack: () => void;
  onOpenProfile: (profileId: string) => void;
  onOpenMenu: () => void;
};

export function ChatHeader({ partner, onBack, onOpenProfile, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useAppSelector(state => partner && selectSuggestion(state, partner.id)?.profile);

  return (
    <View style={styles.header}>
      <ScreenHeader onBack={onBack}>
        {partner && (
          <>
            <Touchable
              label={
                partner.status === 'deleted'
                  ? getPartnerName(t, partner)
                  : t('chat.openProfile', { name: partner.name })
              }
              disabled={partner.status === 'deleted'}
              onPress={() => onOpenProfile(partner.id)}
              style={styles.partner}
            >
              <PartnerLogo partner={partner} size={42} />
              <View style={styles.texts}>
                <AppText variant="bodyStrong" numberOfLines={1} isCompact>
                  {getPartnerName(t, partner)}
                </AppText>
                {partner.status !== 'deleted' && (
                  <AppText variant="caption" color="textMuted" numberOfLines={1} isCompact>
                    {joinWithDots([
                      t(`enums.kind.${partner.kind}`),
                      profile && formatFunding(t, profile),
                    ])}
                  </AppText>
                )}
              </View>
            </Touchable>
            <IconButton
              icon={EllipsisVertical}
              label={t('chat.menu')}
              onPress={onOpenMenu}
              style={styles.menu}
            />
          </>
        )}
      </ScreenHeader>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { paddingBottom: 4, borderBottomWidth: 1, borderBottomColor: colors.divider },
  partner: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
  menu: { marginRight: -14 },
}));
