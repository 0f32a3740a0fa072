import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles, radii } from '../../theme';

type Props = {
  /** Counted from 1. */
  step: number;
  stepCount: number;
};

export function SetupProgress({ step, stepCount }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('setup.progressLabel', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      aria-live="polite"
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(step / stepCount) * 100}%` }]} />
      </View>
      <AppText variant="caption" font="semiBold" color="primaryText" isCompact>
        {t('setup.progress', { step, stepCount })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  track: { flex: 1, borderRadius: radii.round, backgroundColor: colors.ownBubble },
  bar: { height: 6, borderRadius: radii.round, backgroundColor: colors.primary },
}));
