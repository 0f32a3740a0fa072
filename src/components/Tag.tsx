import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radii, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  success: { background: 'successTint', foreground: 'success' },
  successFill: { background: 'successFill', foreground: 'onPrimary' },
  primary: { background: 'primaryTint', foreground: 'primaryText' },
  onPhoto: { background: 'photoControl', foreground: 'onPhotoControl' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
};

/** A read-only pill. */
export function Tag({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} strokeWidth={2.4} />}
      <AppText
        variant="caption"
        font={tone === 'successFill' ? 'bold' : 'medium'}
        color={foreground}
        numberOfLines={1}
        isCompact
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 28,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
