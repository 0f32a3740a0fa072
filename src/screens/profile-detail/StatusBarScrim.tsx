import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../theme';

/** Keeps the white status bar legible on a light photo. */
export function StatusBarScrim() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={insets.top * 2}>
        <Defs>
          <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.photoBackdrop} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.photoBackdrop} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
