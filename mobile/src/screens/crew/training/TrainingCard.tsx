import type { CheerEmoji } from '@rackmates/core/crew/cheers';
import type { Lifter } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import { Appear, Avatar, Card, RecordPill, Row, Tap, Text } from '../../../components/ui';
import { useUnit } from '../../../hooks/data/account';
import type { Training } from '../../../hooks/query/crew';
import { themedStyles } from '../../../theme';
import { formatPr } from '../formatPr';
import { CheerButton } from './CheerButton';
import { describeTraining } from './describeTraining';

interface TrainingCardProps {
  friend: Lifter;
  training: Training;
  emoji: CheerEmoji;
  now: number;
}

export function TrainingCard({ friend, training, emoji, now }: TrainingCardProps) {
  const navigation = useNavigation();
  const unit = useUnit();
  const { lastPr } = training;
  const { exercise, time } = describeTraining(training, now);
  const prWords = lastPr ? `, new ${lastPr.exerciseName} PR of ${formatPr(lastPr, unit)}` : '';
  return (
    <Card gap="sm" style={styles.card}>
      <Tap
        label={`${friend.displayName}, ${exercise}, ${time}${prWords}`}
        style={styles.friend}
        onPress={() => navigation.navigate('Lifter', { userId: friend.id })}
      >
        <Row style={[styles.line, styles.portrait]}>
          <Avatar person={friend} size={54} ring={lastPr ? 'record' : 'gain'} />
          {lastPr && (
            <Appear key={prWords} from="small" style={styles.pr}>
              <RecordPill text="New PR" />
              <Text variant="caption" color="record" numberOfLines={1} style={styles.line}>
                {lastPr.exerciseName}
              </Text>
              <Text variant="caption" numberOfLines={1} style={styles.line}>
                {formatPr(lastPr, unit)}
              </Text>
            </Appear>
          )}
        </Row>
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {friend.displayName}
        </Text>
        <Row style={styles.line}>
          <Text variant="secondary" color="muted" numberOfLines={1} style={styles.exercise}>
            {exercise}
          </Text>
          <Text variant="secondary" color="muted" style={styles.time}>
            {` · ${time}`}
          </Text>
        </Row>
      </Tap>
      <CheerButton friend={friend} training={training} emoji={emoji} />
    </Card>
  );
}

const styles = themedStyles(() => ({
  card: { width: 164, padding: 10 },
  friend: { alignItems: 'center' },
  portrait: { minHeight: 58, gap: 6 },
  pr: { flexShrink: 1, alignItems: 'flex-start', gap: 1 },
  name: { maxWidth: '100%', marginTop: 6 },
  line: { maxWidth: '100%' },
  exercise: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
