import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  label: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
};

export function RadioRow({ label, description, isSelected, onSelect }: Props) {
  return (
    <ListRow
      role="radio"
      label={label}
      description={description}
      isChecked={isSelected}
      onPress={onSelect}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'primaryText' : 'textMuted'}
          strokeWidth={isSelected ? 2 : 1.5}
        />
      }
    />
  );
}
