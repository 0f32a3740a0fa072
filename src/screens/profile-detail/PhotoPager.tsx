import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

type Props = {
  photoUrls: string[];
  initialIndex?: number;
  onChangeIndex: (index: number) => void;
  /** Returns a page as wide as the window. */
  renderPhoto: (photoUrl: string, index: number) => ReactElement;
};

export function PhotoPager({ photoUrls, initialIndex = 0, onChangeIndex, renderPhoto }: Props) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      focusable
      bounces={false}
      showsHorizontalScrollIndicator={false}
      data={photoUrls}
      initialScrollIndex={initialIndex}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      onScroll={event => onChangeIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      scrollEventThrottle={32}
      renderItem={({ item, index }) => renderPhoto(item, index)}
    />
  );
}
