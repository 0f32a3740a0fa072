import Building from 'lucide-react-native/icons/building';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Rocket from 'lucide-react-native/icons/rocket';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProfileKind } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii } from '../../theme';

type Props = {
  kind: ProfileKind;
  isSelected: boolean;
  onPress: () => void;
};

const ICONS = { startup: Rocket, investor: TrendingUp, corporate: Building };

export function RoleOption({ kind, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`enums.kind.${kind}`);
  const description = t(`setup.role.${kind}`);
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <IconCircle
        icon={ICONS[kind]}
        size={52}
        color={isSelected ? 'onPrimary' : 'text'}
        backgroundColor={isSelected ? 'primary' : 'surfaceMuted'}
      />
      <View style={styles.texts}>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="detail" color="textMuted">
          {description}
        </AppText>
      </View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'primaryText' : 'border'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    minHeight: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: radii.box,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: 2 },
}));
