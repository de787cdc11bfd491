import type { Change } from '@rackmates/core/progress/comparison';
import type { Period } from '@rackmates/core/progress/period';
import { isWithin, type Day } from '@rackmates/core/time/day';
import { Icon, Row, Text } from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { ChangeMark } from './ChangeMark';
import type { PeriodFigures } from './usePeriodFigures';

/** Ends the sentence "up 8% on …". */
function comparedWith({ kind, from }: Period, isUnfinished: boolean): string {
  if (kind === 'custom') return 'the period before';
  if (isUnfinished) return `this time last ${kind}`;
  if (kind === 'week') return 'the week before';
  return kind === 'month' ? formatDay(from, 'month') : from.slice(0, 4);
}

interface ComparisonProps {
  figures: PeriodFigures;
  change: Change | null;
  today: Day;
}

export function Comparison({ figures: { period, before }, change, today }: ComparisonProps) {
  if (before && !before.workouts) {
    return (
      <Row gap="xs">
        <Icon name="lock-closed" size={12} color="muted" />
        <Text variant="caption" color="muted">
          Comparison locked
        </Text>
      </Row>
    );
  }
  return (
    before &&
    change && <ChangeMark change={change} against={comparedWith(before.period, isWithin(today, period))} />
  );
}
