import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';

import { useScreenScroll } from '../layout/useScreenScroll';

type SearchListProps<Item> = Partial<FlashListProps<Item>> & { ref: Ref<FlashListRef<Item>> };

/** Props for a list of search results, which returns to its top when `query` changes. */
export function useSearchListProps<Item>(query: string): SearchListProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { contentContainerStyle, keyboardShouldPersistTaps } = useScreenScroll().scrollProps;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  return {
    ref: listRef,
    contentContainerStyle,
    keyboardShouldPersistTaps,
    keyboardDismissMode: 'on-drag',
    maintainVisibleContentPosition: { disabled: true },
  };
}
