import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { SheetBody } from '../../components/SheetBody';

type Props = {
  icon: LucideIcon;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function SafetyConfirmation({ icon, message, confirmLabel, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <SheetBody
      footer={
        <>
          <Button label={confirmLabel} onPress={onConfirm} />
          <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <IconNote icon={icon} text={message} />
    </SheetBody>
  );
}
