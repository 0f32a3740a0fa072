import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { createThemedStyles, SCREEN_MARGIN } from '../theme';
import { Footer, useFooterInset } from './Footer';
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
  const footerInset = useFooterInset();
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
      <KeyboardStickyView offset={{ opened: footerInset }}>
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
