import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColorName, useColors } from '../theme';

type Props = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
};

export function Icon({ icon: Glyph, size = 22, color = 'text', isFilled, strokeWidth = 2 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
