import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { selectIsOnline, selectQueuedSwipeCount, useAppSelector } from '../../store';

type Props = {
  /** Replaces the default text, which counts the queued swipes. */
  message?: string;
  /** False above an offline state, where the banner only counts the queued swipes. */
  hasContent?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function OfflineBanner({ message, hasContent = true, style }: Props) {
  const { t } = useTranslation();
  const swipeCount = useAppSelector(state =>
    selectIsOnline(state) ? null : selectQueuedSwipeCount(state),
  );
  if (swipeCount === null || (swipeCount === 0 && !hasContent)) {
    return null;
  }
  const defaultMessage =
    swipeCount === 0 ? t('network.offline') : t('network.offlineWithSwipes', { count: swipeCount });
  return (
    <View style={style}>
      <Banner icon={WifiOff} tone="inverse" message={message ?? defaultMessage} />
    </View>
  );
}
