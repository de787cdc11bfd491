import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { themedStyles } from '../../theme';
import { DeferredRender } from '../ui';
import { ScrubOverlay } from './ScrubOverlay';

interface ScrubberProps extends Pick<ViewProps, 'onLayout'> {
  /** The chart in words. */
  summary: string;
  /** Where each point lies, from the left edge. */
  stops: readonly number[];
  selected: number | null;
  /** The selected point in words. */
  reading: string;
  onSelect: (index: number) => void;
  children: ReactNode;
}

/** A whole chart as one control: a tap or a sideways drag picks the nearest point, however thin its bar. */
export function Scrubber({ summary, stops, selected, reading, onSelect, onLayout, children }: ScrubberProps) {
  const last = stops.length - 1;

  const selectNearest = useStableCallback(({ x }: { x: number }) => {
    const distances = stops.map((stopX) => Math.abs(stopX - x));
    onSelect(distances.lastIndexOf(Math.min(...distances)));
  });
  const step = (by: number) => onSelect(Math.min(last, Math.max(0, (selected ?? -1) + by)));

  return (
    <View
      accessible
      role="slider"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={selected ?? 0}
      aria-valuetext={reading}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onLayout={onLayout}
    >
      <View aria-hidden style={styles.drawing}>
        {children}
      </View>
      <DeferredRender>
        <ScrubOverlay onScrub={selectNearest} />
      </DeferredRender>
    </View>
  );
}

const styles = themedStyles(() => ({
  drawing: { pointerEvents: 'none', userSelect: 'none' },
}));
