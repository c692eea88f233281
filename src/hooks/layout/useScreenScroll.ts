import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, typography } from '@/theme/tokens';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface ScreenScroll {
  /** The large title has scrolled under the top bar. */
  isTitleHidden: boolean;
  /** For the scroll view or list inside a `Screen`. */
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps'
  > & { contentContainerStyle: ViewStyle };
}

export function useScreenScroll(): ScreenScroll {
  const { bottom } = useSafeAreaInsets();
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  return {
    isTitleHidden,
    scrollProps: {
      onScroll: event =>
        setIsTitleHidden(event.nativeEvent.contentOffset.y > typography.title.lineHeight),
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      keyboardShouldPersistTaps: 'handled',
      contentContainerStyle: {
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: bottom + spacing.xl,
      },
    },
  };
}
