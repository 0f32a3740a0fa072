import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../theme';

export const FOOTER_PADDING = 12;

/** Holds the main buttons at the bottom of a screen or sheet, clear of the home bar. */
export function Footer({ style, ...viewProps }: ViewProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, FOOTER_PADDING);
  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingTop: FOOTER_PADDING, paddingHorizontal: SCREEN_MARGIN },
});
