import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Match } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { PartnerLogo } from '../../components/PartnerLogo';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';
import { useCommonLabels } from '../../hooks/useCommonLabels';
import { useLanguage } from '../../i18n';
import { selectOwnProfile, useAppSelector } from '../../store';
import { createThemedStyles, LOGO_RADIUS_RATIO } from '../../theme';
import { formatDate } from '../../utils/formatTime';

type Props = {
  match: Match;
};

const LOGO_SIZE = 76;
const LOGO_BORDER_WIDTH = 4;

export function EmptyChat({ match: { partner, createdAt } }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const ownProfile = useAppSelector(selectOwnProfile);
  const commonLabels = useCommonLabels(partner.id);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.logos}>
        <View style={[styles.logo, styles.ownLogo]}>
          <Logo
            name={ownProfile?.name ?? ''}
            logoUrl={ownProfile?.logoUrl ?? null}
            size={LOGO_SIZE}
          />
        </View>
        <View style={[styles.logo, styles.partnerLogo]}>
          <PartnerLogo partner={partner} size={LOGO_SIZE} />
        </View>
      </View>
      <AppText role="heading" variant="heading" font="bold" align="center">
        {t('chat.matchedOn', { date: formatDate(createdAt, language, 'long') })}
      </AppText>
      {partner.status !== 'deleted' && (
        <AppText color="textMuted" align="center">
          {t('chat.sayHello')}
        </AppText>
      )}
      {commonLabels.length > 0 && (
        <>
          <AppText variant="label" align="center" style={styles.commonTitle}>
            {t('chat.inCommon')}
          </AppText>
          <WrapRow style={styles.tags}>
            {commonLabels.map(label => (
              <Tag key={label} label={label} tone="success" icon={Check} />
            ))}
          </WrapRow>
        </>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 32,
    paddingVertical: 20,
  },
  logos: { flexDirection: 'row', justifyContent: 'center', marginBottom: 14 },
  logo: {
    padding: LOGO_BORDER_WIDTH,
    borderRadius: LOGO_SIZE * LOGO_RADIUS_RATIO + LOGO_BORDER_WIDTH,
    backgroundColor: colors.background,
  },
  ownLogo: { transform: [{ rotate: '-8deg' }] },
  partnerLogo: { marginLeft: -16, transform: [{ rotate: '8deg' }] },
  commonTitle: { marginTop: 18, marginBottom: 2 },
  tags: { justifyContent: 'center' },
}));
