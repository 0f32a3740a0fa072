import type { StyleProp, TextStyle } from 'react-native';
import type { TextVariant } from '../theme';
import { AppText } from './AppText';

type Props = {
  /** Words between asterisks are set in the accent font: "Start with *the basics*". */
  text: string;
  variant?: TextVariant;
  align?: 'center';
  style?: StyleProp<TextStyle>;
};

export function AccentTitle({ text, variant = 'title', align, style }: Props) {
  const [before, accent, after] = text.split('*');
  return (
    <AppText role="heading" variant={variant} align={align} isCompact style={style}>
      {before}
      <AppText variant={variant} font="accent" color="primaryText" isCompact>
        {accent}
      </AppText>
      {after}
    </AppText>
  );
}
