import { changeBetween, comparableWorkouts } from '@rackmates/core/progress/comparison';
import type { Period } from '@rackmates/core/progress/period';
import { totalsOf, type Metric } from '@rackmates/core/progress/totals';
import type { Day } from '@rackmates/core/time/day';
import { MINUTE } from '@rackmates/core/time/spans';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Unread } from '../../../components/progress/Unread';
import { DeferredRender, SectionTitle } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { ExerciseTotals } from '../ExerciseTotals';
import { MusclesCard } from '../muscles/MusclesCard';
import { ChartCard } from './ChartCard';
import { TotalTiles } from './TotalTiles';
import { usePeriodFigures, type PeriodFigures } from './usePeriodFigures';

const Breakdown = memo(function Breakdown({ figures }: { figures: PeriodFigures }) {
  const navigation = useNavigation();
  return (
    <>
      <MusclesCard figures={figures} />
      {figures.exercises.length > 0 && (
        <DeferredRender>
          <SectionTitle title="Exercises" detail="Most sets first" />
          <ExerciseTotals
            exercises={figures.exercises}
            onOpen={(exerciseId) => navigation.navigate('Record', { exerciseId })}
          />
        </DeferredRender>
      )}
    </>
  );
});

/** How each total has changed. Two empty periods are not worth comparing. */
function changesOf({ period, totals, before }: PeriodFigures, now: number) {
  const then =
    before?.workouts && totalsOf(comparableWorkouts(before.workouts, { period, before: before.period, now }));
  return (metric: Metric) =>
    then && then.workouts + totals.workouts > 0 ? changeBetween(then[metric], totals[metric]) : null;
}

interface PeriodReportProps {
  period: Period;
  today: Day;
  onZoom: (period: Period) => void;
}

export function PeriodReport({ period, today, onZoom }: PeriodReportProps) {
  const now = useNow(MINUTE);
  const [metric, setMetric] = useState<Metric>('volumeKg');
  const { data: figures, ...reading } = usePeriodFigures(period);
  if (!figures) return <Unread stored={reading} height={190} />;
  const changeOf = changesOf(figures, now);
  return (
    <>
      <ChartCard figures={figures} metric={metric} change={changeOf(metric)} today={today} onZoom={onZoom} />
      <TotalTiles totals={figures.totals} changeOf={changeOf} charted={metric} onChart={setMetric} />
      <Breakdown figures={figures} />
    </>
  );
}
