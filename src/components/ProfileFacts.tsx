import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Suggestion } from '../api/generated/schema';
import { createThemedStyles } from '../theme';
import {
  formatAmount,
  formatDistance,
  formatStages,
  formatTicketRange,
} from '../utils/formatProfile';
import { AppText } from './AppText';

type Props = Pick<Suggestion, 'profile' | 'distanceKm'> & {
  isDense?: boolean;
};

/** Only a value that can wrap between words has a `flexShrink`. */
type Fact = { label: string; value: string; flexShrink?: number };

export function listProfileFacts(t: TFunction, { profile, distanceKm }: Props): Fact[] {
  const { startup, investor } = profile;
  const facts: Fact[] = [];
  if (startup) {
    facts.push(
      { label: t('profile.facts.stage'), value: t(`enums.stage.${startup.stage}`) },
      { label: t('profile.facts.raising'), value: formatAmount(t, startup.fundingSoughtEur) },
    );
  }
  if (investor) {
    facts.push(
      { label: t('profile.facts.stages'), value: formatStages(t, investor.stages), flexShrink: 2 },
      { label: t('profile.facts.ticket'), value: formatTicketRange(t, investor), flexShrink: 1 },
    );
  }
  if (distanceKm !== null) {
    facts.push({ label: t('profile.facts.distance'), value: formatDistance(t, distanceKm) });
  }
  return facts;
}

/** Stage, amount and distance, side by side. */
export function ProfileFacts({ profile, distanceKm, isDense = false }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, isDense && styles.denseRow]}>
      {listProfileFacts(t, { profile, distanceKm }).map(
        ({ label, value, flexShrink = 0 }, index) => (
          <View key={label} style={[styles.fact, index > 0 && styles.dividedFact, { flexShrink }]}>
            <AppText variant="small" color="textMuted" isCompact>
              {label}
            </AppText>
            <AppText
              variant={isDense ? 'label' : 'bodyStrong'}
              numberOfLines={isDense ? 3 : undefined}
              isCompact
            >
              {value}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  denseRow: { paddingVertical: 6 },
  fact: { flexGrow: 1, gap: 1 },
  dividedFact: { paddingLeft: 10, borderLeftWidth: 1, borderColor: colors.divider },
}));
