import { FREE_CUSTOM_EXERCISES, FREE_HISTORY_DAYS, GATES, type Gate } from '@rackmates/core/premium/gates';
import { SCHEDULE_WEEKS } from '@rackmates/core/splits/split';
import type { ComponentProps } from 'react';
import { Column, Perk } from '../../components/ui';

const PERKS: Record<Gate, ComponentProps<typeof Perk>> = {
  rivalry: {
    icon: 'flame',
    color: 'record',
    title: 'Start rivalries',
    detail: 'On sessions, volume or a muscle group',
  },
  splits: {
    icon: 'calendar',
    color: 'premiumBright',
    title: 'Splits in your calendar',
    detail: `Built once, scheduled ${SCHEDULE_WEEKS} weeks ahead`,
  },
  history: {
    icon: 'stats-chart',
    color: 'link',
    title: 'All-time history',
    detail: `Every total and record, past ${FREE_HISTORY_DAYS} days`,
  },
  customExercises: {
    icon: 'barbell',
    color: 'gain',
    title: 'Unlimited custom exercises',
    detail: `Free accounts have ${FREE_CUSTOM_EXERCISES}`,
  },
};

export function PremiumPerks({ first = GATES[0] }: { first?: Gate }) {
  return (
    <Column gap="lg">
      {[...new Set([first, ...GATES])].map((gate) => (
        <Perk key={gate} {...PERKS[gate]} />
      ))}
    </Column>
  );
}
