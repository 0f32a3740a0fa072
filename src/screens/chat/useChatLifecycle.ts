import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../api/generated/schema';
import { showToast } from '../../components/ToastHost';
import {
  chatClosed,
  chatOpened,
  loadProfile,
  markMatchSeen,
  selectMatchEnd,
  useAppDispatch,
  useAppSelector,
} from '../../store';

/**
 * Loads the chat and the partner's profile, marks the match as opened, and leaves the screen once
 * the match has ended. `canLeave` is false while a sheet is still on screen. Returns whether the
 * match has ended.
 */
export function useChatLifecycle(matchId: string, match: Match | undefined, canLeave: boolean) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const matchEnd = useAppSelector(state => selectMatchEnd(state, matchId));
  const isUnseen = match?.isSeen === false;
  const profileId = match?.partner.status === 'deleted' ? undefined : match?.partner.id;

  useEffect(() => {
    if (isFocused) {
      dispatch(chatOpened(matchId));
      return () => {
        dispatch(chatClosed(matchId));
      };
    }
  }, [dispatch, isFocused, matchId]);

  useEffect(() => {
    if (isUnseen) {
      dispatch(markMatchSeen(matchId));
    }
  }, [dispatch, isUnseen, matchId]);

  useEffect(() => {
    if (profileId !== undefined) {
      void dispatch(loadProfile({ profileId, isBlocking: false }));
    }
  }, [dispatch, profileId]);

  useEffect(() => {
    if (matchEnd !== undefined && isFocused && canLeave) {
      // The safety sheet has already confirmed an end that the member chose.
      if (matchEnd === 'remote') {
        showToast('error', t('chat.ended'));
      }
      navigation.goBack();
    }
  }, [matchEnd, isFocused, canLeave, navigation, t]);

  return matchEnd !== undefined;
}
