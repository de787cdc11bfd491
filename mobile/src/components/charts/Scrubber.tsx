import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { themedStyles } from '../../theme';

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

const DRAG_THRESHOLD = 8;
const MAX_TAP_MS = 5000;

/** A whole chart as one control: a tap or a sideways drag picks the nearest point, however thin its bar. */
export function Scrubber({ summary, stops, selected, reading, onSelect, onLayout, children }: ScrubberProps) {
  const last = stops.length - 1;

  function selectNearest({ x }: { x: number }) {
    const distances = stops.map((stopX) => Math.abs(stopX - x));
    onSelect(distances.lastIndexOf(Math.min(...distances)));
  }
  // A vertical drag fails the pan, which leaves the touch to the page's ScrollView.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectNearest);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_MS)
    .onStart(selectNearest);
  const step = (by: number) => onSelect(Math.min(last, Math.max(0, (selected ?? -1) + by)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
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
      </View>
    </GestureDetector>
  );
}

const styles = themedStyles(() => ({
  drawing: { pointerEvents: 'none', userSelect: 'none' },
}));
