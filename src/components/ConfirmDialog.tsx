import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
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
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <DialogCard title={title} message={message} illustration={<IconCircle icon={icon} />}>
        <Button label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      </DialogCard>
    </Modal>
  );
}
