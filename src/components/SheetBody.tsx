import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { SCREEN_MARGIN } from '../theme';
import { Footer } from './Footer';

type Props = PropsWithChildren<{
  footer?: ReactNode;
}>;

/** Keeps a one-line error below the focused input visible too. */
const INPUT_CLEARANCE = 32;

/** The scrolling content of a `Sheet`, above its buttons and clear of the home bar. */
export function SheetBody({ footer, children }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  // The keyboard shrinks the sheet, and iOS does not scroll to an input that this hides.
  const revealFocusedInput = useCallback(() => {
    if (KeyboardController.isVisible() && contentRef.current) {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_x, y, _width, height) => {
        const minOffsetY = y + height + INPUT_CLEARANCE - viewport.current.height;
        if (minOffsetY > viewport.current.offsetY) {
          scrollViewRef.current?.scrollTo({ y: minOffsetY });
        }
      });
    }
  }, []);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => (viewport.current.offsetY = event.nativeEvent.contentOffset.y)}
        onLayout={event => (viewport.current.height = event.nativeEvent.layout.height)}
        onContentSizeChange={revealFocusedInput}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      <Footer>{footer}</Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
