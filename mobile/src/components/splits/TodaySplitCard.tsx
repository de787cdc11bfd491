import { scheduleStatus } from '@rackmates/core/splits/schedule';
import type { Split, SplitDay } from '@rackmates/core/splits/split';
import { useNavigation } from '@react-navigation/native';
import { formatDay } from '../../format/dates';
import { formatNames } from '../../format/words';
import { useExerciseLookup } from '../../hooks/data/account';
import { useDigests } from '../../hooks/data/digests';
import { useActiveSplit } from '../../hooks/splits/useActiveSplit';
import { useTodaySplitDay } from '../../hooks/splits/usePlannedDays';
import { useToday } from '../../hooks/useNow';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { themedStyles } from '../../theme';
import { Button, Card, Column, Notice, Pill, Row, Text } from '../ui';

function DayCard({ split, splitDay }: { split: Split; splitDay: SplitDay }) {
  const start = useStartWorkout();
  const exerciseOf = useExerciseLookup();
  const today = useToday();
  const isDone = useDigests({ from: today, to: today }).data?.some(
    (workout) => workout.splitDayId === splitDay.id,
  );
  return (
    <Card tone="premium">
      <Row gap="md">
        <Column grow style={styles.words}>
          <Text variant="overline" color="onPremium" numberOfLines={1}>
            Today · {split.name}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {splitDay.name}
          </Text>
          <Text variant="secondary" color="onPremium" numberOfLines={2}>
            {formatNames(
              splitDay.exerciseIds.map((id) => exerciseOf(id).name),
              2,
            )}
          </Text>
        </Column>
        {isDone ? (
          <Pill text="Done" icon="checkmark" ground="shade" />
        ) : (
          <Button
            small
            look="light"
            icon="play"
            title="Start"
            label={`Start ${splitDay.name}`}
            onPress={() => start({ splitDay })}
          />
        )}
      </Row>
    </Card>
  );
}

/** Today's day of the active split, and in a schedule's last week the offer to extend it. */
export function TodaySplitCard() {
  const navigation = useNavigation();
  const split = useActiveSplit();
  const splitDay = useTodaySplitDay();
  const today = useToday();
  if (!split) return null;
  const status = scheduleStatus(split, today);
  return (
    <>
      {splitDay && <DayCard split={split} splitDay={splitDay} />}
      {status.stage === 'lastWeek' && (
        <Notice
          icon="calendar"
          message={`Your schedule ends on ${formatDay(status.lastDay)}.`}
          action={{ label: 'Extend', onPress: () => navigation.navigate('Split', { splitId: split.id }) }}
        />
      )}
    </>
  );
}

const styles = themedStyles(() => ({
  words: { gap: 2 },
}));
