import { barUnit, periodOfBar } from '@rackmates/core/progress/bars';
import { changeBetween } from '@rackmates/core/progress/comparison';
import type { Period } from '@rackmates/core/progress/period';
import type { Metric } from '@rackmates/core/progress/totals';
import { isWithin, type Day } from '@rackmates/core/time/day';
import { useState } from 'react';
import { BarChart } from '../../../components/charts/BarChart';
import { METRIC_WORDS, speakTotal } from '../../../components/progress/metrics';
import { earlierPeriodName } from '../../../components/progress/periodWords';
import { Card, Column, IconButton, Row, Text } from '../../../components/ui';
import { useUnit } from '../../../hooks/data/account';
import { BigFigure } from '../BigFigure';
import { axisLabel, barTitle } from './barWords';
import { BarWorkouts } from './BarWorkouts';
import { ChangeMark } from './ChangeMark';
import type { PeriodFigures } from './usePeriodFigures';

interface ChartCardProps {
  figures: PeriodFigures;
  metric: Metric;
  today: Day;
  onZoom: (period: Period) => void;
}

function Comparison({ figures: { period, totals, before }, metric, today }: ChartCardProps) {
  if (!before) return null;
  if (!before.totals) {
    return (
      <Text variant="caption" color="muted">
        Comparison with {earlierPeriodName(before.period)} is locked
      </Text>
    );
  }
  const sameTime = `this time last ${period.kind === 'custom' ? 'period' : period.kind}`;
  const against = isWithin(today, period) ? sameTime : earlierPeriodName(before.period);
  return <ChangeMark change={changeBetween(before.totals[metric], totals[metric])} against={against} />;
}

export function ChartCard(props: ChartCardProps) {
  const { figures, metric, today, onZoom } = props;
  const { period, bars, totals } = figures;
  const unit = useUnit();
  const [picked, setPicked] = useState<{ period: Period; index: number } | null>(null);
  const selected = picked?.period === period ? picked.index : null;
  const bar = selected === null ? undefined : bars[selected];

  const span = barUnit(period);
  const { name, full } = METRIC_WORDS[metric];
  const values = bars.map((each) => each.totals[metric]);
  const highest = bars.findLast((each) => each.totals[metric] === Math.max(...values));
  const peak =
    highest && totals[metric] > 0 ? `Highest: ${barTitle(highest, span, today)}` : 'Nothing logged';
  const value = (bar?.totals ?? totals)[metric];
  const title = bar && barTitle(bar, span, today);

  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column grow>
          <Text variant="overline" color="muted" numberOfLines={1}>
            {title ? `${name} · ${title}` : name}
          </Text>
          <Row spread wrap>
            <BigFigure
              variant="title"
              value={full(value, unit)}
              unit={metric === 'volumeKg' ? unit : undefined}
            />
            {!bar && <Comparison {...props} />}
          </Row>
        </Column>
        {bar && (
          <IconButton
            label="Show the whole period"
            icon="close"
            ground="track"
            onPress={() => setPicked(null)}
          />
        )}
      </Row>
      <BarChart
        values={values}
        labelAt={(index) => axisLabel(bars[index]?.from ?? period.from, span, period)}
        summary={`${name} by ${span}. ${peak}`}
        selected={selected}
        reading={`${title ?? 'Whole period'}. ${speakTotal(metric, value, unit)}`}
        onSelect={(index) => index !== selected && setPicked({ period, index })}
      />
      {bar && (
        <BarWorkouts
          bar={bar}
          today={today}
          zoom={
            span === 'day'
              ? undefined
              : { label: `Open this ${span}`, onPress: () => onZoom(periodOfBar(bar, span)) }
          }
        />
      )}
    </Card>
  );
}
