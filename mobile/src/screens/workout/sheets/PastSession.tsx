import type { ExerciseSession } from '@rackmates/core/workouts/workout';
import { Column, Icon, Row, Text } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { formatLoggedSet } from '../../../format/sets';
import { useUnit } from '../../../hooks/data/account';
import { useToday } from '../../../hooks/useNow';
import { radius, themedStyles } from '../../../theme';
import { SetMark } from '../editor/SetMark';

export function PastSession({ session }: { session: ExerciseSession }) {
  const unit = useUnit();
  const today = useToday();
  return (
    <Column style={styles.spaced}>
      <Text variant="overline" color="muted">
        {formatNearDay(session.day, today)}
      </Text>
      <Row wrap style={styles.spaced}>
        {session.sets.map((set, index) => (
          <Row key={set.id} gap="xs" style={[styles.set, set.isPr && styles.record]}>
            {set.label && <SetMark label={set.label} number={index + 1} />}
            {set.isPr && <Icon name="trophy" size={13} color="record" />}
            <Text color={set.isPr ? 'record' : 'text'}>{formatLoggedSet(set, unit)}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = themedStyles((palette) => ({
  spaced: { gap: 6 },
  set: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.field,
    backgroundColor: palette.track,
  },
  record: { backgroundColor: palette.recordTint },
}));
