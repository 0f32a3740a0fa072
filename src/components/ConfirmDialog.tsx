import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { AppModal } from './AppModal';
import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { IconCircle } from './IconCircle';

type Props = {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called once the dialog has left the screen. iOS can dismiss a sheet below it only then. */
  onDismissed?: () => void;
};

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  onDismissed,
}: Props) {
  const { t } = useTranslation();
  return (
    <AppModal
      isVisible={isVisible}
      label={title}
      animationType="fade"
      onRequestClose={onCancel}
      onDismissed={onDismissed}
    >
      <DialogCard title={title} message={message} illustration={<IconCircle icon={icon} />}>
        <Button label={confirmLabel} onPress={onConfirm} />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      </DialogCard>
    </AppModal>
  );
}
