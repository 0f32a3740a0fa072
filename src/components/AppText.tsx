import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  fonts,
  maxFontScales,
  type TextVariant,
  typography,
  useColors,
} from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the font of `variant`. */
  font?: keyof typeof fonts;
  align?: 'center' | 'right';
  /** Limits the font scale, for text in a box of fixed size. */
  isCompact?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  font,
  align,
  isCompact = false,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? maxFontScales.compact : maxFontScales.text}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        font && { fontFamily: fonts[font] },
        style,
      ]}
      {...textProps}
    />
  );
}
