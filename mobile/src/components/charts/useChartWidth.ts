import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { column, space } from '../../theme';

/** Starts from the inside of a card on a page, so that a chart is drawn in its first frame and not after layout. */
export function useChartWidth() {
  const [width, setWidth] = useState(Math.min(useDisplay().width, column.maxWidth) - 4 * space.lg);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen has no width.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  };
  return { width, onLayout };
}
