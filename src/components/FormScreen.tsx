import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SCREEN_MARGIN } from '../theme';
import { Footer, FOOTER_PADDING } from './Footer';
import { Screen } from './Screen';

type Props = PropsWithChildren<{
  header: ReactNode;
  footer: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}>;

/** Keeps a two-line error below the focused field visible too. */
const ERROR_CLEARANCE = 64;

/** A scrolling form that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({ header, footer, scrollViewRef, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + ERROR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(insets.bottom - FOOTER_PADDING, 0) }}>
        <Footer
          style={styles.footer}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 },
  footer: { backgroundColor: colors.background },
}));
