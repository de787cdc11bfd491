import { barUnit, periodOfBar } from '@rackmates/core/progress/bars';
import type { Change } from '@rackmates/core/progress/comparison';
import type { Period } from '@rackmates/core/progress/period';
import type { Metric } from '@rackmates/core/progress/totals';
import type { Day } from '@rackmates/core/time/day';
import { useState } from 'react';
import { BarChart } from '../../../components/charts/BarChart';
import { METRIC_WORDS, speakTotal } from '../../../components/progress/metrics';
import { Card, Column, IconButton, Row, Text } from '../../../components/ui';
import { useUnit } from '../../../hooks/data/account';
import { space, themedStyles } from '../../../theme';
import { BigFigure } from '../BigFigure';
import { axisLabel, barTitle } from './barWords';
import { BarWorkouts } from './BarWorkouts';
import { Comparison } from './Comparison';
import type { PeriodFigures } from './usePeriodFigures';

interface ChartCardProps {
  figures: PeriodFigures;
  metric: Metric;
  change: Change | null;
  today: Day;
  onZoom: (period: Period) => void;
}

export function ChartCard({ figures, metric, change, today, onZoom }: ChartCardProps) {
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
      <Column>
        <Row spread gap="sm">
          <Text variant="overline" color="muted" numberOfLines={1}>
            {title ? `${name} · ${title}` : name}
          </Text>
          {!bar && <Comparison figures={figures} change={change} today={today} />}
        </Row>
        <BigFigure
          variant="title"
          value={full(value, unit)}
          unit={metric === 'volumeKg' ? unit : undefined}
        />
        {bar && (
          <IconButton
            label="Show the whole period"
            icon="close-circle"
            color="muted"
            ground="clear"
            style={styles.clear}
            onPress={() => setPicked(null)}
          />
        )}
      </Column>
      {totals.workouts === 0 && (
        <Text variant="secondary" color="muted" centered style={styles.overChart}>
          No workouts in this period
        </Text>
      )}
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

const styles = themedStyles(() => ({
  clear: { position: 'absolute', right: -space.md, bottom: -space.xs },
  overChart: { position: 'absolute', top: 100, left: 0, right: 0 },
}));
