import { useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { Category } from '../domain/category';

/** A key and props for a list that brings a category into view when one is added to its end. */
export function useScrollToNewest(count: number) {
  const list = useRef<FlatList<Category>>(null);
  const [lastCount, setLastCount] = useState(count);
  const [additions, setAdditions] = useState(0);
  const shownAdditions = useRef(0);
  if (count !== lastCount) setLastCount(count);
  if (count > lastCount) setAdditions(additions + 1);

  function scrollIfAdded() {
    if (additions > shownAdditions.current)
      list.current?.scrollToEnd({ animated: false });
  }

  return {
    // The list starts afresh: in a browser, its rows measured as nothing under the editor.
    key: additions,
    listProps: {
      ref: list,
      // A long list grows as it is scrolled, so its end can take several steps to reach.
      onContentSizeChange: scrollIfAdded,
      onViewableItemsChanged({
        viewableItems,
      }: {
        viewableItems: ViewToken[];
      }) {
        scrollIfAdded();
        if (viewableItems.at(-1)?.index === count - 1)
          shownAdditions.current = additions;
      },
    },
  };
}
