import type { Period } from '@rackmates/core/progress/period';
import type { Metric } from '@rackmates/core/progress/totals';
import type { Day } from '@rackmates/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Unread } from '../../../components/progress/Unread';
import { SectionTitle } from '../../../components/ui';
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
        <>
          <SectionTitle title="Exercises" detail="Most sets first" />
          <ExerciseTotals
            exercises={figures.exercises}
            onOpen={(exerciseId) => navigation.navigate('Record', { exerciseId })}
          />
        </>
      )}
    </>
  );
});

interface PeriodReportProps {
  period: Period;
  today: Day;
  onZoom: (period: Period) => void;
}

export function PeriodReport({ period, today, onZoom }: PeriodReportProps) {
  const [metric, setMetric] = useState<Metric>('volumeKg');
  const { data: figures, ...reading } = usePeriodFigures(period);
  if (!figures) return <Unread stored={reading} height={190} />;
  return (
    <>
      <ChartCard figures={figures} metric={metric} today={today} onZoom={onZoom} />
      <TotalTiles figures={figures} charted={metric} onChart={setMetric} />
      <Breakdown figures={figures} />
    </>
  );
}
