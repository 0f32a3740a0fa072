import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radii, useColors } from '../theme';
import { Icon } from './Icon';

type Props = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
};

export function IconCircle({
  icon,
  size = 56,
  color = 'primaryText',
  backgroundColor = 'primaryTint',
}: Props) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
