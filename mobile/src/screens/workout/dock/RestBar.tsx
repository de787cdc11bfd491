import { stepRestSeconds } from '@rackmates/core/rest/rest';
import { REST_STEP_SECONDS as STEP } from '@rackmates/core/users/preferences';
import { memo } from 'react';
import { Icon, Row, Tap, Text } from '../../../components/ui';
import { formatClock } from '../../../format/durations';
import { useServices } from '../../../hooks/useServices';
import { changeExerciseSettings } from '../../../store/account/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { edits } from '../../../store/live/editorSlice';
import { selectRest, selectRestSeconds } from '../../../store/live/selectors';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { CELL_TEXT_SCALE } from '../editor/columns';
import { Countdown } from './Countdown';

function RestButton({ text, ...tap }: { text: string; label: string; onPress: () => unknown }) {
  return (
    <Tap style={styles.button} {...tap}>
      <Text variant="label" maxFontSizeMultiplier={CELL_TEXT_SCALE}>
        {text}
      </Text>
    </Tap>
  );
}

function StepButtons({ onStep }: { onStep: (direction: -1 | 1) => unknown }) {
  return (
    <>
      <RestButton text={`−${STEP}`} label={`−${STEP} seconds`} onPress={() => onStep(-1)} />
      <RestButton text={`+${STEP}`} label={`+${STEP} seconds`} onPress={() => onStep(1)} />
    </>
  );
}

const RunningButtons = memo(function RunningButtons() {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  return (
    <>
      <StepButtons onStep={(direction) => dispatch(edits.restAdjusted({ at: now(), direction }))} />
      <RestButton text="Skip" label="Skip" onPress={() => dispatch(edits.restSkipped())} />
    </>
  );
});

/** Between rests the same buttons set the rest that this exercise remembers. */
function Idle({ exerciseId }: { exerciseId: string }) {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const seconds = useAppSelector((state) => selectRestSeconds(state, exerciseId));
  const remember = (direction: -1 | 1) =>
    dispatch(changeExerciseSettings(exerciseId, { restSeconds: stepRestSeconds(seconds, direction) }));
  return (
    <>
      <Icon name="timer-outline" size={22} color="muted" />
      <Text variant="strong" color="muted" grow tabular numberOfLines={1} allowFontScaling={false}>
        Rest {formatClock(seconds)}
      </Text>
      <StepButtons onStep={remember} />
      <RestButton
        text="Start"
        label="Start rest"
        onPress={() => dispatch(edits.restStarted({ at: now(), seconds }))}
      />
    </>
  );
}

/** It keeps its place when idle, so that nothing moves under the thumb. */
export const RestBar = memo(function RestBar({ exerciseId }: { exerciseId: string }) {
  const rest = useAppSelector(selectRest);
  return (
    <Row gap="xs" style={styles.bar}>
      {rest ? <Countdown rest={rest} /> : <Idle exerciseId={exerciseId} />}
      {rest && <RunningButtons />}
    </Row>
  );
});

const styles = themedStyles((palette) => ({
  bar: {
    marginBottom: 6,
    padding: space.xs,
    paddingLeft: space.md,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.page,
  },
  button: {
    width: 50,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: palette.veil,
  },
}));
