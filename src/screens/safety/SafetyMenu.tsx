import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { SheetBody } from '../../components/SheetBody';

type Props = {
  hasUnmatch: boolean;
  onSelect: (action: (typeof ACTIONS)[number]['name']) => void;
};

const ACTIONS = [
  { name: 'unmatch', icon: HeartOff },
  { name: 'block', icon: Ban },
  { name: 'report', icon: Flag },
] as const;

export function SafetyMenu({ hasUnmatch, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <SheetBody>
      <View>
        {ACTIONS.filter(({ name }) => hasUnmatch || name !== 'unmatch').map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`safety.${name}.action`)}
            description={t(`safety.${name}.description`)}
            isDestructive={name === 'report'}
            hasDivider={name !== 'report'}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </SheetBody>
  );
}
