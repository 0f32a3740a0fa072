import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { createThemedStyles, radii, sizes } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  isDisabled?: boolean;
};

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

export function Chip({ label, onPress, isSelected, icon, isDisabled = false }: Props) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'text';
  const leadingIcon = isSelected ? Check : icon;
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {leadingIcon && <Icon icon={leadingIcon} size={15} color={color} strokeWidth={2.4} />}
      <AppText variant="label" font="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primaryText },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
