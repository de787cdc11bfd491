import type { Metric } from '@rackmates/core/rivalries/rivalry';
import type { IconName } from '../../components/ui';

export const METRIC_LOOKS: Record<Metric, { label: string; icon: IconName; rule: string }> = {
  sessions: { label: 'Sessions', icon: 'calendar', rule: 'The most finished workouts wins.' },
  volume: {
    label: 'Volume',
    icon: 'barbell',
    rule: 'The most weight moved wins: reps × weight, over every set.',
  },
  muscle: {
    label: 'Muscle group',
    icon: 'body',
    rule: 'The most weight moved wins, on lifts that mainly train this muscle group.',
  },
};
