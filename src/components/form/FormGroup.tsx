import { type PropsWithChildren, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from '../Field';
import { ScrollToViewContext } from './Form';

type Props = PropsWithChildren<FieldProps> & {
  /** Takes `field.ref`, on which react-hook-form calls `focus` for the first error. */
  ref: Ref<{ focus(): void }>;
};

/** A labelled group of controls without a text input, such as chips or images. */
export function FormGroup({ ref, ...fieldProps }: Props) {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(
    ref,
    () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }),
    [scrollToView],
  );
  return (
    <View ref={viewRef} role="group" aria-label={fieldProps.label} collapsable={false}>
      <Field {...fieldProps} />
    </View>
  );
}
