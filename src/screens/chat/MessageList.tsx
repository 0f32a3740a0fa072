import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { Match } from '../../api/generated/schema';
import { CountBadge } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import {
  hasOlderMessages,
  loadOlderMessages,
  selectHistory,
  selectUnsentMessages,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { createBubbleModel, getEntryKey, type ChatEntry } from './chatEntries';
import { MatchIntro } from './MatchIntro';
import { MessageBubble } from './MessageBubble';
import { OlderMessagesIndicator } from './OlderMessagesIndicator';
import { useReadReceipts } from './useReadReceipts';

type Props = {
  match: Match;
};

/** Within this share of its height from the end, the list follows new messages. */
const BOTTOM_THRESHOLD = 0.2;

const POSITION_MAINTENANCE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
};

export function MessageList({ match }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<ChatEntry>>(null);
  const history = useAppSelector(state => selectHistory(state, match.id));
  const unsentMessages = useAppSelector(state => selectUnsentMessages(state, match.id));
  const entries = useMemo(() => [...history, ...unsentMessages], [history, unsentMessages]);
  const hasOlder = hasOlderMessages(history);
  const [isAtBottom, setIsAtBottom] = useState(true);

  useReadReceipts(match.id, history, isAtBottom);

  // Sending a message shows it, wherever the list was.
  const unsentCount = useRef(unsentMessages.length);
  useEffect(() => {
    if (unsentMessages.length > unsentCount.current) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    unsentCount.current = unsentMessages.length;
  }, [unsentMessages.length]);

  const renderEntry = useCallback<ListRenderItem<ChatEntry>>(
    ({ item, index }) => {
      const neighbours = { previous: entries[index - 1], next: entries[index + 1] };
      // As part of the first item, the intro stays next to the messages of a short chat.
      return (
        <>
          {index === 0 && !hasOlder && <MatchIntro match={match} />}
          <MessageBubble {...createBubbleModel(item, neighbours, match)} />
        </>
      );
    },
    [entries, hasOlder, match],
  );

  const partnerId = match.partner.id;
  const getKey = useCallback((entry: ChatEntry) => getEntryKey(entry, partnerId), [partnerId]);

  function trackPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtBottom(distance <= layoutMeasurement.height * BOTTOM_THRESHOLD);
  }

  // FlashList follows the end with an animation, which falls behind an opening keyboard.
  function keepEndVisible() {
    if (isAtBottom) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View onLayout={keepEndVisible} style={styles.container}>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getKey}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        onStartReached={() => dispatch(loadOlderMessages(match.id))}
        onStartReachedThreshold={1}
        onScroll={trackPosition}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={hasOlder ? <OlderMessagesIndicator matchId={match.id} /> : null}
      />
      {!isAtBottom && (
        <View style={styles.jump}>
          <IconButton
            icon={ChevronDown}
            label={t('chat.scrollToLatest')}
            variant="raised"
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
          <CountBadge count={match.unreadCount} style={styles.jumpBadge} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  jump: { position: 'absolute', right: 14, bottom: 12 },
  jumpBadge: { position: 'absolute', top: -6, right: -2 },
});
