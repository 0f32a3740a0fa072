import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import type { Match } from '../../api/generated/schema';
import { MatchRow } from './MatchRow';

type Props = Omit<FlashListProps<Match>, 'data' | 'renderItem'> & {
  matches: Match[];
};

/** Rows change their order with each message, and the list must not follow one as it moves. */
const POSITION_MAINTENANCE = { disabled: true };

const renderRow: ListRenderItem<Match> = ({ item }) => <MatchRow match={item} />;
const getMatchKey = (match: Match) => match.id;

export function MatchRows({ matches, ...listProps }: Props) {
  return (
    <FlashList
      data={matches}
      renderItem={renderRow}
      keyExtractor={getMatchKey}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
