import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import {
  announcementDismissed,
  selectMatchNotice,
  useAppDispatch,
  useAppSelector,
} from '../../store';

type Props = {
  onOpenChat: (matchId: string) => void;
};

/** The time that a notice has before the next one replaces it. */
const NOTICE_INTERVAL_MS = 4_000;

/** Shows each match that the partner's like made as a tappable toast. */
export function MatchNotice({ onOpenChat }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectMatchNotice);

  const showNotice = useEffectEvent((matchId: string, name: string) =>
    showToast('match', t('matches.newMatchNotice', { name }), () => onOpenChat(matchId)),
  );

  useEffect(() => {
    if (notice) {
      showNotice(notice.matchId, notice.partnerName);
      const timer = setTimeout(
        () => dispatch(announcementDismissed(notice.matchId)),
        NOTICE_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, notice]);

  return null;
}
