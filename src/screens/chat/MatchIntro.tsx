import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Match } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { useCommonLabels } from '../../hooks/useCommonLabels';
import { useLanguage } from '../../i18n';
import { createThemedStyles, radii } from '../../theme';
import { joinWithDots } from '../../utils/formatProfile';
import { formatDate } from '../../utils/formatTime';

type Props = {
  match: Match;
};

/** The card above the first message of a chat. */
export function MatchIntro({ match }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const commonLabels = useCommonLabels(match.partner.id);
  return (
    <View style={styles.card}>
      <BrandMark size={28} />
      <AppText variant="label" align="center">
        {t('chat.matchedOn', { date: formatDate(match.createdAt, language, 'long') })}
      </AppText>
      {commonLabels.length > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {joinWithDots(commonLabels)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'center',
    gap: 2,
    marginHorizontal: 16,
    marginTop: 16,
    marginBottom: 8,
    padding: 14,
    borderRadius: radii.box,
    backgroundColor: colors.primaryTint,
  },
}));
