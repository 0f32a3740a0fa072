import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a role, a label and a pressed state. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
