import { scaleBand, scaleLinear } from 'd3-scale';
import Svg, { Path } from 'react-native-svg';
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

/** SVG path data for a rounded rectangle on the baseline, drawn clockwise from its top edge. */
function buildBarPath(centre: number, width: number, height: number): string {
  const radius = Math.min(6, width / 2, height / 2);
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const buildArc = (dx: number, dy: number) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return [
    `M${centre - innerWidth / 2} ${PLOT_HEIGHT - height}`,
    `h${innerWidth}${buildArc(1, 1)}`,
    `v${innerHeight}${buildArc(-1, 1)}`,
    `h${-innerWidth}${buildArc(-1, -1)}`,
    `v${-innerHeight}${buildArc(1, -1)}z`,
  ].join('');
}

export function BarChart({ values, labelAt, ...scrubbing }: BarChartProps) {
  const { width, onLayout } = useChartWidth();
  const band = scaleBand<number>(values.keys(), [0, width]).paddingInner(0.25);
  const heightOf = scaleLinear([0, Math.max(...values)], [0, PLOT_HEIGHT]);
  const barWidth = Math.min(WIDEST_BAR, band.bandwidth());
  const bars = values.map((value, index) => ({
    index,
    centre: (band(index) ?? 0) + band.bandwidth() / 2,
    height: value > 0 ? Math.max(SHORTEST_BAR, heightOf(value)) : EMPTY_BAR,
    value,
  }));
  const labelEvery = Math.ceil(
    (Math.max(3, labelAt(values.length - 1).length) * ROOM_PER_LETTER) / band.step(),
  );

  // One Path per colour: mounting a Rect per bar is slow for a month of bars.
  const layers = [
    { fill: palette.field, members: bars.filter(({ value }) => value === 0) },
    { fill: palette.actionBright, members: bars.filter(({ value }) => value > 0) },
    { fill: palette.text, members: bars.filter(({ index }) => index === scrubbing.selected) },
  ];

  return (
    <Scrubber stops={bars.map(({ centre }) => centre)} onLayout={onLayout} {...scrubbing}>
      <Svg width={width} height={HEIGHT}>
        {layers.map(({ fill, members }) => (
          <Path
            key={fill}
            fill={fill}
            d={members.map(({ centre, height }) => buildBarPath(centre, barWidth, height)).join('')}
          />
        ))}
        {bars
          .filter(({ index }) => index % labelEvery === 0)
          .map(({ index, centre }, labelIndex) => (
            <FootLabel key={labelIndex} text={labelAt(index)} x={centre} y={HEIGHT - 4} width={width} />
          ))}
      </Svg>
    </Scrubber>
  );
}
