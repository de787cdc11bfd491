import type { SetLabel } from '@rackmates/core/workouts/workout';
import { Text } from '../../../components/ui';
import type { ColorRole } from '../../../theme';
import { CELL_TEXT_SCALE } from './columns';

export const LABEL_NAMES: Record<SetLabel, string> = { warmup: 'Warm-up', drop: 'Drop', failure: 'Failure' };
const LABEL_COLORS: Record<SetLabel, ColorRole> = { warmup: 'streak', drop: 'link', failure: 'danger' };

/** A set's number, or the initial of its label. */
export function SetMark({ label, number }: { label: SetLabel | null; number: number }) {
  return (
    <Text
      variant="strong"
      color={label ? LABEL_COLORS[label] : 'muted'}
      centered
      maxFontSizeMultiplier={CELL_TEXT_SCALE}
    >
      {label ? LABEL_NAMES[label].charAt(0) : number}
    </Text>
  );
}
