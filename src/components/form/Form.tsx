import { type ComponentProps, createContext, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FormScreen } from '../FormScreen';

type Props = Omit<ComponentProps<typeof FormScreen>, 'scrollViewRef'> & {
  /** The form scrolls to its top when this changes. */
  scrollKey?: string;
};

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A `FormScreen` that can scroll to a `FormGroup`, which has no input to take the focus. */
export function Form({ scrollKey, children, ...screenProps }: Props) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    }
  }, []);
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);
  return (
    <FormScreen scrollViewRef={scrollViewRef} {...screenProps}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
});
