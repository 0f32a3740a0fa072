import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../theme';

const FOOTER_PADDING = 12;

/**
 * The space that a footer adds below its padding, which an open keyboard makes unnecessary. The
 * home bar of iOS leaves a margin within its inset, and Android's navigation bar fills its own.
 */
export function useFooterInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android' ? bottom : Math.max(bottom - FOOTER_PADDING, 0);
}

/** Holds the main buttons at the bottom of a screen or sheet, clear of the home bar. */
export function Footer({ style, ...viewProps }: ViewProps) {
  const paddingBottom = FOOTER_PADDING + useFooterInset();
  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingTop: FOOTER_PADDING, paddingHorizontal: SCREEN_MARGIN },
});
