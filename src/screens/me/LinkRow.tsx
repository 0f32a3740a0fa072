import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

type Props = {
  icon: LucideIcon;
  label: string;
  description?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  onPress: () => void;
};

export function LinkRow({ value, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {value !== undefined && (
            <AppText variant="detail" font="medium" color="textMuted" isCompact>
              {value}
            </AppText>
          )}
          <Icon icon={ChevronRight} size={20} color="textMuted" />
        </>
      }
    />
  );
}
