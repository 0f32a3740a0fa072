import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  message: string;
  tone?: 'tint' | 'inverse';
  action?: { label: string; onPress: () => void };
};

export function Banner({ icon, message, tone = 'tint', action }: Props) {
  const styles = useStyles();
  const isInverse = tone === 'inverse';
  const accentColor = isInverse ? 'inverseText' : 'primaryText';
  return (
    <View role="status" aria-live="polite" style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} size={17} color={accentColor} />
      <View style={styles.content}>
        <AppText
          variant="caption"
          font="medium"
          color={isInverse ? 'inverseText' : 'text'}
          isCompact
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={accentColor} isCompact>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  tint: { backgroundColor: colors.primaryTint },
  inverse: { backgroundColor: colors.inverseSurface },
  // An action that would squeeze the message below its basis wraps onto a line of its own.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  message: { flexGrow: 1, flexBasis: 130, paddingVertical: 10 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
