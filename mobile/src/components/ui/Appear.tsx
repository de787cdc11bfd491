import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';

/** A browser has no native driver, and warns when asked for one. */
export const useNativeDriver = Platform.OS !== 'web';

const START = { above: { y: -12, scale: 1 }, below: { y: 12, scale: 1 }, small: { y: 0, scale: 0.9 } };

/** Eases its children in when they mount, unless the lifter has asked for less motion. */
export function Appear({ from = 'below', style, ...rest }: ViewProps & { from?: keyof typeof START }) {
  const { reducedMotion } = useDisplay();
  const [progress] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  useEffect(() => {
    if (reducedMotion) return progress.setValue(1);
    const motion = Animated.timing(progress, {
      toValue: 1,
      duration: 160,
      easing: Easing.out(Easing.quad),
      useNativeDriver,
    });
    motion.start();
    return () => motion.stop();
  }, [progress, reducedMotion]);
  const between = (start: number, end: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
  const transform = [{ translateY: between(START[from].y, 0) }, { scale: between(START[from].scale, 1) }];
  return <Animated.View style={[style, { opacity: progress, transform }]} {...rest} />;
}
