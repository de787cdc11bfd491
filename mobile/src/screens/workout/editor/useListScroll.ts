import { useMemo, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { useDisplay } from '../../../hooks/useDisplay';
import { space } from '../../../theme';

/** Room above a row that is scrolled to: enough for the set just logged, even in the card before. */
const CONTEXT_ABOVE = 192;

/** Measures only the view that it is asked about, and only then, so that no row has to report its layout. */
export function useListScroll() {
  const { reducedMotion } = useDisplay();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offset = useRef(0);
  const anchors = useMemo(() => new Map<string, View>(), []);

  const controls = useMemo(() => {
    const scrollTo = (y: number) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !reducedMotion });
    function measure(id: string, then: (top: number, height: number) => void) {
      const content = contentRef.current;
      if (content) anchors.get(id)?.measureLayout(content, (_left, top, _width, height) => then(top, height));
    }
    return {
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
        offset.current = event.nativeEvent.contentOffset.y;
      },
      bringToTop: (id: string) => measure(id, (top) => scrollTo(top - space.md)),
      keepInView: (id: string, viewHeight: number) =>
        measure(id, (top, height) => {
          const isInView = top >= offset.current && top + height <= offset.current + viewHeight;
          if (!isInView) scrollTo(top - Math.min(CONTEXT_ABOVE, viewHeight - height));
        }),
    };
  }, [anchors, reducedMotion]);

  return { scrollRef, contentRef, anchors, ...controls };
}
