import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { AppText } from './AppText';

type Props = {
  size?: number;
};

/** Two overlapping tilted cards. */
export function BrandMark({ size = 32 }: Props) {
  const colors = useColors();
  const card = { y: 6, width: 16, height: 20, rx: 4.5 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect {...card} x={3} fill={colors.brandBlush} transform="rotate(-12 11 16)" />
      <Rect {...card} x={13} fill={colors.primary} transform="rotate(12 21 16)" />
    </Svg>
  );
}

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <BrandMark />
      <AppText variant="wordmark" isCompact>
        Roundmate
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
