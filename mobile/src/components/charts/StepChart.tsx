import { dayOf } from '@rackmates/core/time/day';
import { DAY } from '@rackmates/core/time/spans';
import { Fragment, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { formatDay } from '../../format/dates';
import { formatNumber } from '../../format/numbers';
import { palette } from '../../theme';
import { AxisLabel, FootLabel } from './AxisLabel';
import { Scrubber } from './Scrubber';
import { stepShape, type StepPoint } from './stepShape';
import { useChartWidth } from './useChartWidth';

interface StepChartProps {
  points: readonly StepPoint[];
  summary: string;
  selected: number;
  reading: string;
  onSelect: (index: number) => void;
}

const HEIGHT = 196;
const FLOOR = HEIGHT - 24;
const LEFT = 40;
/** Past this many, dots would run together and hide the line. */
const MOST_DOTS = 30;

function dateLabels(x: ReturnType<typeof stepShape>['x']) {
  const [first = 0, last = 0] = x.domain();
  const days = (last - first) / DAY;
  const style = days < 120 ? 'date' : days < 330 ? 'shortMonth' : 'shortMonthYear';
  const instants = [first, (first + last) / 2, last];
  return [...new Map(instants.map((at) => [formatDay(dayOf(at), style), x(at)]))];
}

export function StepChart({ points, ...scrubbing }: StepChartProps) {
  const shade = useId();
  const { width, onLayout } = useChartWidth();
  const frame = { left: LEFT, right: width - 10, top: 12, bottom: FLOOR - 28 };
  const { x, y, dots, line, areaDownTo } = stepShape(points, frame);
  const [cx, cy] = dots[scrubbing.selected] ?? [];

  return (
    <Scrubber stops={dots.map(([across]) => across)} onLayout={onLayout} {...scrubbing}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={shade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={palette.record} stopOpacity={0.3} />
            <Stop offset={1} stopColor={palette.record} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {y.ticks(3).map((tick) => (
          <Fragment key={tick}>
            <Line x1={LEFT} x2={width} y1={y(tick)} y2={y(tick)} stroke={palette.line} />
            <AxisLabel y={y(tick) + 4}>{formatNumber(tick)}</AxisLabel>
          </Fragment>
        ))}
        {dateLabels(x).map(([text, across]) => (
          <FootLabel key={text} text={text} x={across} y={HEIGHT - 4} width={width} />
        ))}
        <Path d={areaDownTo(FLOOR)} fill={`url(#${shade})`} />
        <Line x1={cx} x2={cx} y1={cy} y2={FLOOR} stroke={palette.outline} strokeDasharray="3 4" />
        <Path d={line} fill="none" stroke={palette.record} strokeWidth={2.5} strokeLinejoin="round" />
        {dots.length <= MOST_DOTS &&
          dots.map(([across, up], index) => (
            <Circle key={index} cx={across} cy={up} r={3.5} fill={palette.record} />
          ))}
        <Circle cx={cx} cy={cy} r={7} fill={palette.record} stroke={palette.card} strokeWidth={2} />
      </Svg>
    </Scrubber>
  );
}
