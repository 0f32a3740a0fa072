import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { AppText } from './AppText';

type Props = {
  count: number;
  style?: StyleProp<ViewStyle>;
};

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }: Props) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="small" font="bold" color="onPrimary" isCompact>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
