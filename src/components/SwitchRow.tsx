import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radii } from '../theme';
import { ListRow } from './ListRow';

type Props = Pick<
  ComponentProps<typeof ListRow>,
  'label' | 'icon' | 'description' | 'hasDivider'
> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The whole row is the switch. A native `Switch` in it would be a second control. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <ListRow
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
