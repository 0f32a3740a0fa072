import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../theme';
import { Footer } from './Footer';

type Props = PropsWithChildren<{
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}>;

/** The scrolling content of a `Sheet`, above its buttons and clear of the home bar. */
export function SheetBody({ footer, scrollViewRef, children }: Props) {
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <Footer>{footer}</Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
