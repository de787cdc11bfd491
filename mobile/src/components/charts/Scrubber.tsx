import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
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

/** A whole chart as one control: a tap or a sideways drag picks the nearest point, however thin its bar. */
export function Scrubber({ summary, stops, selected, reading, onSelect, onLayout, children }: ScrubberProps) {
  const touch = useRef({ x: 0, y: 0, dragging: false });
  const last = stops.length - 1;

  const begin = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    touch.current = { x: pageX, y: pageY, dragging: false };
  };
  const pick = ({ nativeEvent: { locationX } }: GestureResponderEvent) => {
    const distances = stops.map((x) => Math.abs(x - locationX));
    onSelect(distances.lastIndexOf(Math.min(...distances)));
  };
  const drag = (event: GestureResponderEvent) => {
    const across = Math.abs(event.nativeEvent.pageX - touch.current.x);
    const down = Math.abs(event.nativeEvent.pageY - touch.current.y);
    if (across > Math.max(DRAG_THRESHOLD, down)) touch.current.dragging = true;
    if (touch.current.dragging) pick(event);
  };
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
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderMove={drag}
      onResponderRelease={pick}
      // Until the finger has gone sideways, the page may still take the touch to scroll.
      onResponderTerminationRequest={() => !touch.current.dragging}
      onLayout={onLayout}
    >
      <View aria-hidden style={styles.drawing}>
        {children}
      </View>
    </View>
  );
}

const styles = themedStyles(() => ({
  // A touch is located within whatever it lands on, which must be the whole chart.
  drawing: { pointerEvents: 'none', userSelect: 'none' },
}));
