import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme';

const RING_RADII = [24, 40, 58];

/** Translucent concentric rings that fill a coloured parent. */
export function RingBackdrop() {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {RING_RADII.map(radius => (
        <Circle key={radius} cx={50} cy={50} r={radius} fill={colors.onPrimary} opacity={0.07} />
      ))}
    </Svg>
  );
}
