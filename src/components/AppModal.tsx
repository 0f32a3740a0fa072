import { type PropsWithChildren, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Modal, type ModalProps, Platform } from 'react-native';

type Props = PropsWithChildren<{
  isVisible: boolean;
  /** Read by screen readers. */
  label: string;
  animationType?: ModalProps['animationType'];
  /** Called by Android's back button. */
  onRequestClose: () => void;
  /** Called once the modal has left the screen. iOS can present or dismiss another only then. */
  onDismissed?: () => void;
}>;

/** A transparent `Modal` that extends under the system bars. */
export function AppModal({ isVisible, label, onDismissed, ...modalProps }: Props) {
  // Only iOS dismisses a Modal asynchronously, and reports it through `onDismiss`.
  const hasDismissEvent = Platform.OS === 'ios';
  const wasVisible = useRef(isVisible);
  const reportDismissal = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    if (isVisible) {
      // A focused input below would make a ScrollView in the modal consume the first tap.
      Keyboard.dismiss();
    } else if (wasVisible.current && !hasDismissEvent) {
      reportDismissal();
    }
    wasVisible.current = isVisible;
  }, [hasDismissEvent, isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onDismiss={hasDismissEvent ? onDismissed : undefined}
      {...modalProps}
    />
  );
}
