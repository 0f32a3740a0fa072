import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useFailureToast } from '../../hooks/useFailureToast';

type Props = {
  icon: LucideIcon;
  label: string;
  description: string;
  isOn: boolean;
  onSave: (isOn: boolean) => Promise<unknown>;
};

/** A switch for a setting on the server. It moves at once, and moves back if `onSave` rejects. */
export function SavedSwitchRow({ isOn, onSave, ...rowProps }: Props) {
  const showFailure = useFailureToast();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveValue(value: boolean) {
    if (pendingValue === null) {
      setPendingValue(value);
      await onSave(value).catch(showFailure);
      setPendingValue(null);
    }
  }

  return <SwitchRow {...rowProps} isOn={pendingValue ?? isOn} onChange={saveValue} />;
}
