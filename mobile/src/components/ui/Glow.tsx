import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { gradients, themedStyles, type Tone } from '../../theme';

/** A wash of colour from the top of a screen. `x` is where it is brightest, from 0 (left) to 1. */
export function Glow({ tone, x = 0.5 }: { tone: Tone; x?: number }) {
  const id = useId();
  const [bright, deep] = gradients[tone];
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} cx={x * 100} cy={0} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={bright} stopOpacity={0.7} />
            <Stop offset={0.45} stopColor={deep} stopOpacity={0.5} />
            <Stop offset={1} stopColor={deep} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = themedStyles(() => ({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 460, pointerEvents: 'none' },
}));
