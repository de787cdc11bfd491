import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;
const MAX_TAP_MS = 5000;

interface ScrubOverlayProps {
  onScrub: (point: { x: number }) => void;
}

function createScrubGesture(onScrub: ScrubOverlayProps['onScrub']) {
  // A vertical drag fails the pan, which leaves the touch to the page's ScrollView.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(onScrub);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_MS)
    .onStart(onScrub);
  return Gesture.Race(pan, tap);
}

/** Covers its parent and calls `onScrub` with the position of a tap or a horizontal drag. */
export const ScrubOverlay = memo(function ScrubOverlay({ onScrub }: ScrubOverlayProps) {
  const gesture = useMemo(() => createScrubGesture(onScrub), [onScrub]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
