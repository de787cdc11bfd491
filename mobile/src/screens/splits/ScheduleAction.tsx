import type { ScheduleStatus } from '@rackmates/core/splits/schedule';
import type { Split } from '@rackmates/core/splits/split';
import { Button, Notice } from '../../components/ui';
import { usePremium } from '../../hooks/premium/usePremium';
import { CalendarNotice } from './CalendarNotice';
import { useScheduling } from './useScheduling';

interface ScheduleActionProps {
  split: Split;
  stage: ScheduleStatus['stage'];
  timeOfDay: number;
  /** The preview shows the schedule that is already running. */
  isSettled: boolean;
}

const LABELS = {
  unscheduled: 'Schedule',
  over: 'Schedule',
  running: 'Schedule again',
  lastWeek: 'Extend schedule',
};

export function ScheduleAction({ split, stage, timeOfDay, isSettled }: ScheduleActionProps) {
  const { isPremium } = usePremium();
  const { schedule, isBusy } = useScheduling(split);
  const isRunning = stage === 'running' || stage === 'lastWeek';
  return (
    <>
      {isBusy && <Notice icon="calendar" message="Filling your calendar…" />}
      {!isBusy && isRunning && <CalendarNotice split={split} />}
      <Button
        label={LABELS[stage]}
        look={isSettled ? 'secondary' : 'primary'}
        icon={isPremium ? 'calendar' : 'lock-closed'}
        busy={isBusy}
        onPress={() => schedule(timeOfDay)}
      />
    </>
  );
}
