import type { Metric } from '@rackmates/core/progress/totals';
import { HOUR } from '@rackmates/core/time/spans';
import { shownWeight, type Unit } from '@rackmates/core/weights/units';
import { formatDuration } from '../../format/durations';
import { formatCompact, formatNumber } from '../../format/numbers';
import { formatWeightValue } from '../../format/weights';

interface MetricWords {
  name: string;
  full: (value: number, unit: Unit) => string;
  /** Short enough for a tile. */
  brief: (value: number, unit: Unit) => string;
}

const counted = (name: string): MetricWords => ({ name, full: formatNumber, brief: formatCompact });

const timeTrained = (ms: number) =>
  ms < 100 * HOUR ? formatDuration(ms) : `${formatNumber(Math.round(ms / HOUR))} h`;

function briefVolume(kg: number, unit: Unit) {
  const volume = shownWeight(kg, unit);
  return volume < 10_000 ? formatNumber(volume) : formatCompact(volume);
}

export const METRIC_WORDS: Record<Metric, MetricWords> = {
  workouts: counted('Workouts'),
  sets: counted('Sets'),
  reps: counted('Reps'),
  volumeKg: { name: 'Volume', full: formatWeightValue, brief: briefVolume },
  durationMs: { name: 'Time', full: timeTrained, brief: timeTrained },
  prs: counted('PRs'),
};

/** Volume: 112,480 kg. Sets: 238. */
export function speakTotal(metric: Metric, value: number, unit: Unit): string {
  const { name, full } = METRIC_WORDS[metric];
  return `${name}: ${full(value, unit)}${metric === 'volumeKg' ? ` ${unit}` : ''}`;
}
