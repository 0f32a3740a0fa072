import { type PropsWithChildren, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii } from '../theme';
import { AppModal } from './AppModal';
import { useFooterInset } from './Footer';
import { SheetHeader } from './SheetHeader';

type Props = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS can present another modal only then. */
  onDismissed?: () => void;
  /** Without a header, `title` is read by screen readers only. */
  hasHeader?: boolean;
  isFullHeight?: boolean;
}>;

export const SHEET_TRANSITION_MS = 240;

export function Sheet({
  isVisible,
  title,
  onClose,
  onDismissed,
  hasHeader = true,
  isFullHeight = false,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footerInset = useFooterInset();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    progress.set(
      withTiming(isVisible ? 1 : 0, {
        duration: SHEET_TRANSITION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (!isVisible) {
      const timer = setTimeout(() => setIsPresented(false), SHEET_TRANSITION_MS);
      return () => clearTimeout(timer);
    }
  }, [isVisible, isPresented, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: progress.get() }
      : {
          transform: [
            { translateY: `${(1 - progress.get()) * 100}%` as const },
            { translateY: dragOffset.get() },
          ],
        },
  );

  return (
    <AppModal
      isVisible={isPresented}
      label={title}
      onRequestClose={onClose}
      onDismissed={onDismissed}
    >
      <GestureHandlerRootView>
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-footerInset}
          style={[styles.container, { paddingTop: insets.top + 12 }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, isFullHeight && styles.fullHeight, panelStyle]}
          >
            {hasHeader && <SheetHeader title={title} dragOffset={dragOffset} onClose={onClose} />}
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
}));
