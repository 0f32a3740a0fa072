import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type ColorName, createThemedStyles, radii, sizes, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'text';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'primaryText',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconFilled,
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  style,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={labelColor} isFilled={isIconFilled} />
      )}
      <AppText variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { minHeight: sizes.touchTarget },
  small: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.divider, borderColor: colors.divider },
  label: { flexShrink: 1 },
}));
