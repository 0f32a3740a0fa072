import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type Role, View } from 'react-native';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  description?: string;
  trailing?: ReactNode;
  role?: Role;
  /** The state of a row whose `role` is `switch`, `radio` or `checkbox`. */
  isChecked?: boolean;
  isDestructive?: boolean;
  hasDivider?: boolean;
};

export function ListRow({
  label,
  onPress,
  icon,
  description,
  trailing,
  role,
  isChecked,
  isDestructive = false,
  hasDivider = true,
}: Props) {
  const styles = useStyles();
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider]}
    >
      {icon && <Icon icon={icon} size={21} color={color} />}
      <View style={styles.texts}>
        <AppText font="medium" color={color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  texts: { flex: 1 },
}));
