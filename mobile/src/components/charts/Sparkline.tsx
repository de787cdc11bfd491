import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { palette } from '../../theme';
import { stepShape, type StepPoint } from './stepShape';

const SIZE = { width: 60, height: 22 };
const FRAME = { left: 1, right: SIZE.width - 3, top: 3, bottom: SIZE.height - 2 };

/** Decoration: the row around it says what the record is. */
export function Sparkline({ points }: { points: readonly StepPoint[] }) {
  const { line, dots } = stepShape(points, FRAME);
  const [cx, cy] = dots.at(-1) ?? [];
  return (
    <View aria-hidden>
      <Svg {...SIZE}>
        <Path d={line} fill="none" stroke={palette.record} strokeWidth={1.5} strokeLinejoin="round" />
        <Circle cx={cx} cy={cy} r={3} fill={palette.record} />
      </Svg>
    </View>
  );
}
