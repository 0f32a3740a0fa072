import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { Message } from '../../api/generated/schema';
import {
  getContiguousEnd,
  markMessagesRead,
  selectIsInForeground,
  useAppDispatch,
  useAppSelector,
} from '../../store';

/** Marks messages as read once they are displayed. Those after a gap wait until it is filled. */
export function useReadReceipts(matchId: string, history: Message[], isAtBottom: boolean): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  const sequenceNumber = useMemo(() => getContiguousEnd(history), [history]);
  const isDisplayed = isFocused && isInForeground && isAtBottom;

  useEffect(() => {
    if (isDisplayed) {
      dispatch(markMessagesRead({ matchId, sequenceNumber }));
    }
  }, [dispatch, isDisplayed, matchId, sequenceNumber]);
}
