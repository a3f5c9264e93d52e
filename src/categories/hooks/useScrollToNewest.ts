import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ViewToken } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { Category } from '../domain/category';

/** Props for a list that brings a category into view when one is added to its end. */
export function useScrollToNewest(count: number) {
  const list = useRef<FlatList<Category>>(null);
  const shownCount = useRef(count);

  const scrollIfAdded = useCallback(() => {
    if (count > shownCount.current)
      list.current?.scrollToEnd({ animated: false });
    else shownCount.current = count;
  }, [count]);
  useFocusEffect(scrollIfAdded);

  return {
    ref: list,
    // A long list grows as it is scrolled, so its end can take several steps to reach.
    onContentSizeChange: scrollIfAdded,
    onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken[] }) {
      if (viewableItems.at(-1)?.index !== count - 1) return;
      scrollIfAdded();
      shownCount.current = count;
    },
  };
}
