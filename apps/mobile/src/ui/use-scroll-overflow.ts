import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  /** True while content continues past the bottom edge of the scroll view. */
  hasContentBelow: boolean;
  /** Spread onto the scroll view. */
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>;
}

/** An overflow of at most `bottomPadding` hides no content. */
export function useScrollOverflow(bottomPadding: number): ScrollOverflow {
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const metricsRef = useRef({ viewportHeight: Infinity, contentHeight: 0, offset: 0 });

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { viewportHeight, contentHeight, offset } = Object.assign(metricsRef.current, changes);
    setHasContentBelow(Math.floor(contentHeight - offset - viewportHeight) > bottomPadding);
  }

  return {
    hasContentBelow,
    scrollProps: {
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
  };
}
