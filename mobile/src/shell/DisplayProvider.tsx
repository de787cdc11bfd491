import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Dimensions, View } from 'react-native';
import { DisplayContext } from '../hooks/useDisplay';
import { themedStyles } from '../theme';

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function DisplayProvider({ children }: { children: ReactNode }) {
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(() =>
    Dimensions.get('window'),
  );
  const reducedMotion = useReducedMotion();
  const display = useMemo(() => ({ width, height, reducedMotion }), [width, height, reducedMotion]);
  return (
    <View style={styles.app} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <DisplayContext value={display}>{children}</DisplayContext>
    </View>
  );
}

const styles = themedStyles((palette) => ({
  app: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
}));
