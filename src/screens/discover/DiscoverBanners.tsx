import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFailureToast } from '../../hooks/useFailureToast';
import {
  likeNoticeSeen,
  selectHasSeenLikeNotice,
  selectIsOnline,
  selectIsPaused,
  setPaused,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { useIsShortScreen } from '../../theme';
import { OfflineBanner } from '../overlays/OfflineBanner';

type Props = {
  hasCards: boolean;
};

export function DiscoverBanners({ hasCards }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const isPaused = useAppSelector(selectIsPaused);
  const hasSeenLikeNotice = useAppSelector(selectHasSeenLikeNotice);
  const isOnline = useAppSelector(selectIsOnline);
  // A short screen has room for one banner: the like notice, else offline, else paused.
  const hasRoomForAll = !useIsShortScreen();
  return (
    <>
      {(hasRoomForAll || hasSeenLikeNotice) && <OfflineBanner hasContent={hasCards} />}
      {isPaused && (hasRoomForAll || (hasSeenLikeNotice && isOnline)) && (
        <Banner
          icon={EyeOff}
          message={t('discover.paused')}
          action={{
            label: t('discover.resume'),
            onPress: () => dispatch(setPaused(false)).unwrap().catch(showFailure),
          }}
        />
      )}
      {!hasSeenLikeNotice && (
        <Banner
          icon={Eye}
          message={t('discover.likeNotice')}
          action={{ label: t('discover.gotIt'), onPress: () => dispatch(likeNoticeSeen()) }}
        />
      )}
    </>
  );
}
