import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Text } from '../../../components/ui';
import { space, themedStyles } from '../../../theme';

const STARTS_AT = 16;
const REMOVES_AT = 110;

interface SwipeToRemoveProps {
  ref: Ref<View>;
  onRemove: () => void;
  children: ReactNode;
}

export function SwipeToRemove({ ref, onRemove, children }: SwipeToRemoveProps) {
  const offset = useSharedValue(0);
  // Most rows are never swiped, so the transform and the delete background mount on the first swipe.
  const [wasSwiped, setWasSwiped] = useState(false);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-STARTS_AT)
        .failOffsetY([-STARTS_AT, STARTS_AT])
        .onStart(() => scheduleOnRN(setWasSwiped, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, isReleased) => {
          if (isReleased && translationX < -REMOVES_AT) scheduleOnRN(onRemove);
          offset.set(withTiming(0));
        }),
    [offset, onRemove],
  );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View ref={ref} style={wasSwiped ? slide : undefined}>
        {children}
        {wasSwiped && (
          <View aria-hidden style={styles.beyond}>
            <Icon name="trash" size={18} />
            <Text variant="label">Remove</Text>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = themedStyles((palette) => ({
  beyond: {
    position: 'absolute',
    left: '100%',
    width: '100%',
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    backgroundColor: palette.dangerDeep,
  },
}));
