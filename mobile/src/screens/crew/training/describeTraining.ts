import { MINUTE } from '@rackmates/core/time/spans';
import { formatDuration } from '../../../format/durations';
import type { Training } from '../../../hooks/query/crew';

export const describeTraining = ({ exerciseName, startedAt }: Training, now: number) => ({
  exercise: exerciseName ?? 'Warming up',
  time: formatDuration(Math.max(MINUTE, now - startedAt)),
});
