import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';

/** A value that eases to each new target. It drives sizes, which the native driver cannot. */
export function useGlide(target: number): Animated.Value {
  const { reducedMotion } = useDisplay();
  const [value] = useState(() => new Animated.Value(target));
  useEffect(() => {
    if (reducedMotion) return value.setValue(target);
    const motion = Animated.timing(value, {
      toValue: target,
      duration: 400,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    motion.start();
    return () => motion.stop();
  }, [value, target, reducedMotion]);
  return value;
}
