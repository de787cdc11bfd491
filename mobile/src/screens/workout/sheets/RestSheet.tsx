import type { Exercise } from '@rackmates/core/exercises/exercise';
import { MAX_REST_SECONDS, REST_STEP_SECONDS } from '@rackmates/core/users/preferences';
import { Button, Notice, Row, Sheet, Stepper, Text } from '../../../components/ui';
import { formatClock } from '../../../format/durations';
import { useExerciseSettings, usePreferences } from '../../../hooks/data/account';
import { changeExerciseSettings } from '../../../store/account/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { useAlertNeed } from '../dock/useAlertNeed';

export function RestSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { restSeconds: usual, notifyRest } = usePreferences();
  const own = useExerciseSettings(exercise.id).restSeconds;
  const need = useAlertNeed();
  const remember = (restSeconds: number | null) =>
    dispatch(changeExerciseSettings(exercise.id, { restSeconds }));
  return (
    <Sheet title="Rest timer" subtitle={`Remembered for ${exercise.name}`} onClose={onClose}>
      <Row gap="sm">
        <Text variant="strong" grow>
          After each set
        </Text>
        <Stepper
          label="rest"
          value={own ?? usual}
          min={REST_STEP_SECONDS}
          max={MAX_REST_SECONDS}
          step={REST_STEP_SECONDS}
          format={formatClock}
          onChange={remember}
        />
      </Row>
      {notifyRest && need && <Notice icon="notifications" message={need.message} action={need.action} />}
      <Button
        look="secondary"
        label={`Use my default, ${formatClock(usual)}`}
        disabled={own === null}
        onPress={() => remember(null)}
      />
    </Sheet>
  );
}
