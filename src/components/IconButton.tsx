import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { type ColorName, createThemedStyles, radii, shadows, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'plain' | 'muted' | 'outlined' | 'raised' | 'primary' | 'onPhoto';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const ICON_COLORS: Record<Variant, ColorName> = {
  plain: 'text',
  muted: 'text',
  outlined: 'textMuted',
  raised: 'text',
  primary: 'onPrimary',
  onPhoto: 'onPhotoControl',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  isIconFilled,
  isDisabled = false,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} size={size / 2} color={ICON_COLORS[variant]} isFilled={isIconFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  outlined: { borderWidth: 1, borderColor: colors.border },
  raised: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.control,
  },
  primary: { backgroundColor: colors.primary },
  onPhoto: { backgroundColor: colors.photoControl, boxShadow: shadows.control },
  disabled: { opacity: 0.4 },
}));
