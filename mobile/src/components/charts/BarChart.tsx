import { scaleBand, scaleLinear } from 'd3-scale';
import Svg, { Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { FootLabel } from './AxisLabel';
import { Scrubber } from './Scrubber';
import { useChartWidth } from './useChartWidth';

interface BarChartProps {
  values: readonly number[];
  labelAt: (index: number) => string;
  summary: string;
  selected: number | null;
  reading: string;
  onSelect: (index: number) => void;
}

const PLOT_HEIGHT = 76;
const HEIGHT = PLOT_HEIGHT + 22;
const WIDEST_BAR = 28;
const EMPTY_BAR = 2;
const SHORTEST_BAR = 5;
const ROOM_PER_LETTER = 11;

export function BarChart({ values, labelAt, ...scrubbing }: BarChartProps) {
  const { width, onLayout } = useChartWidth();
  const band = scaleBand<number>(values.keys(), [0, width]).paddingInner(0.25);
  const heightOf = scaleLinear([0, Math.max(...values)], [0, PLOT_HEIGHT]);
  const barWidth = Math.min(WIDEST_BAR, band.bandwidth());
  const bars = values.map((value, index) => ({
    index,
    centre: (band(index) ?? 0) + band.bandwidth() / 2,
    height: value > 0 ? Math.max(SHORTEST_BAR, heightOf(value)) : EMPTY_BAR,
    color: value > 0 ? palette.actionBright : palette.field,
  }));
  const labelEvery = Math.ceil(
    (Math.max(3, labelAt(values.length - 1).length) * ROOM_PER_LETTER) / band.step(),
  );

  return (
    <Scrubber stops={bars.map(({ centre }) => centre)} onLayout={onLayout} {...scrubbing}>
      <Svg width={width} height={HEIGHT}>
        {bars.map(({ index, centre, height, color }) => (
          <Rect
            key={index}
            x={centre - barWidth / 2}
            y={PLOT_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={Math.min(6, barWidth / 2, height / 2)}
            fill={index === scrubbing.selected ? palette.text : color}
          />
        ))}
        {bars
          .filter(({ index }) => index % labelEvery === 0)
          .map(({ index, centre }) => (
            <FootLabel key={index} text={labelAt(index)} x={centre} y={HEIGHT - 4} width={width} />
          ))}
      </Svg>
    </Scrubber>
  );
}
