import type { CheerEmoji } from '@rackmates/core/crew/cheers';
import { MINUTE } from '@rackmates/core/time/spans';
import type { Lifter } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Appear, Avatar, Card, RecordPill, Row, Tap, Text } from '../../../components/ui';
import { formatDuration } from '../../../format/durations';
import { useUnit } from '../../../hooks/data/account';
import type { Training } from '../../../hooks/query/crew';
import { space, themedStyles } from '../../../theme';
import { formatPr } from '../formatPr';
import { CheerButton } from './CheerButton';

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
  const exercise = training.exerciseName ?? 'Warming up';
  const time = formatDuration(Math.max(MINUTE, now - training.startedAt));
  const prWords = lastPr ? `, new ${lastPr.exerciseName} PR of ${formatPr(lastPr, unit)}` : '';
  return (
    <Card gap="sm" style={styles.card}>
      <Tap
        label={`${friend.displayName}, ${exercise}, ${time}${prWords}`}
        style={styles.friend}
        onPress={() => navigation.navigate('Lifter', { userId: friend.id })}
      >
        <Avatar person={friend} size={58} ring={lastPr ? 'record' : 'gain'} />
        {lastPr && (
          <View style={styles.pr}>
            <Appear key={prWords} from="small">
              <RecordPill
                text={`PR · ${lastPr.exerciseName === exercise ? formatPr(lastPr, unit) : lastPr.exerciseName}`}
              />
            </Appear>
          </View>
        )}
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {friend.displayName}
        </Text>
        <Row style={styles.doing}>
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
  card: { minWidth: 140, maxWidth: 190, padding: 10 },
  friend: { alignItems: 'center' },
  pr: { maxWidth: '100%', marginTop: -20, marginBottom: -space.xs },
  name: { maxWidth: '100%', marginTop: 6 },
  doing: { maxWidth: '100%' },
  exercise: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
