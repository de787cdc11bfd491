import { loggedSets } from '@rackmates/core/live/conversion';
import { rowNumber, type Block } from '@rackmates/core/live/draft';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, RecordPill, Row, Tap, Text } from '../../../components/ui';
import { formatEntry, formatLoggedSet } from '../../../format/sets';
import { useExerciseLookup, useUnit } from '../../../hooks/data/account';
import { space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { columns } from '../editor/columns';
import { SetMark } from '../editor/SetMark';
import { SupersetTag } from '../editor/SupersetTag';
import { HistorySheet } from '../sheets/HistorySheet';

export function LoggedExercise({ block }: { block: Block }) {
  const unit = useUnit();
  const exercise = useExerciseLookup()(block.exerciseId);
  const [showsHistory, setShowsHistory] = useState(false);
  return (
    <Card flush role="group" aria-label={exercise.name} style={styles.card}>
      <SupersetTag superset={block.superset} />
      <Tap label={`${exercise.name} history`} style={styles.heading} onPress={() => setShowsHistory(true)}>
        <Text variant="heading" grow>
          {exercise.name}
        </Text>
        <Icon name="time-outline" color="muted" />
      </Tap>
      {loggedSets(block).map((set, index, sets) => (
        <Fragment key={set.id}>
          <Row accessible style={[styles.set, set.isPr && styles.record]}>
            <View style={columns.set}>
              <SetMark label={set.label} number={rowNumber(sets, index)} />
            </View>
            <Row grow gap="sm">
              <Text variant="strong" tabular>
                {formatLoggedSet(set, unit)}
              </Text>
              <Text variant="secondary" color="muted" grow>
                {set.rpe !== null && `RPE ${formatEntry(set.rpe)}`}
              </Text>
              {set.isPr && <RecordPill text="PR" />}
            </Row>
          </Row>
          {set.note !== '' && (
            <Text variant="secondary" color="muted" style={styles.note}>
              {set.note}
            </Text>
          )}
        </Fragment>
      ))}
      {showsHistory && <HistorySheet exercise={exercise} onClose={() => setShowsHistory(false)} />}
    </Card>
  );
}

const styles = themedStyles((palette) => ({
  card: { paddingTop: space.xs, paddingBottom: space.md },
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  set: { minHeight: 36, paddingRight: space.lg },
  record: { backgroundColor: palette.recordTint },
  note: { paddingLeft: TOUCH_TARGET, paddingRight: space.lg },
}));
