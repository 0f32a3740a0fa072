import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Profile, Suggestion } from '../../api/generated/schema';
import { AccentTitle } from '../../components/AccentTitle';
import { AppText } from '../../components/AppText';
import { FitBadge } from '../../components/FitBadge';
import { IconCircle } from '../../components/IconCircle';
import { createThemedStyles, radii } from '../../theme';
import { explainScore, type ScoreTerm } from './explainScore';

type Props = {
  ownProfile: Profile;
  suggestion: Suggestion;
};

export function FitBreakdown({ ownProfile, suggestion }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.row}>
        <AccentTitle text={t('detail.fit.title')} variant="heading" style={styles.fill} />
        <FitBadge score={suggestion.score} />
      </View>
      {explainScore(t, ownProfile, suggestion).map(term => (
        <TermRow key={term.name} {...term} />
      ))}
    </View>
  );
}

function TermRow({ name, points, maximum, explanation }: ScoreTerm) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasPoints = points > 0;
  const color = hasPoints ? 'success' : 'textMuted';
  return (
    <View accessible style={styles.row}>
      <IconCircle
        icon={hasPoints ? Check : Minus}
        size={28}
        color={color}
        backgroundColor={hasPoints ? 'successTint' : 'surfaceMuted'}
      />
      <View style={styles.fill}>
        <AppText variant="bodyStrong">{t(`detail.fit.terms.${name}`)}</AppText>
        <AppText variant="caption" color="textMuted">
          {explanation}
        </AppText>
      </View>
      <AppText variant="label" color={color}>
        {t('detail.fit.points', { points, maximum })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.box,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
}));
