import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Wordmark } from '../../components/BrandMark';
import { CountBadge } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { selectActiveFilterCount, useAppSelector } from '../../store';

type Props = {
  onOpenFilters: () => void;
};

export function DiscoverHeader({ onOpenFilters }: Props) {
  const { t } = useTranslation();
  const count = useAppSelector(selectActiveFilterCount);
  return (
    <ScreenHeader>
      <Wordmark />
      <View style={styles.filterButton}>
        <IconButton
          icon={SlidersHorizontal}
          label={count > 0 ? t('discover.filtersWithCount', { count }) : t('discover.filters')}
          variant="muted"
          onPress={onOpenFilters}
        />
        <CountBadge count={count} style={styles.badge} />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  filterButton: { marginLeft: 'auto' },
  badge: { position: 'absolute', top: -3, right: -3 },
});
