import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, useColors } from '../../../theme';

type Props = {
  label: string;
  isBusy: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export function AddImageTile({ label, isBusy, onPress, style }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      label={label}
      disabled={isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[style, styles.tile]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primaryText} />
      ) : (
        <Icon icon={Plus} size={26} color="primaryText" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
}));
