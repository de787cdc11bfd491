import { CHEER_EMOJI, type CheerEmoji } from '@rackmates/core/crew/cheers';
import type { Lifter } from '@rackmates/core/users/contract';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Card, Column, IconDisc, Row, Text } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { useKnownTraining } from '../useKnownTraining';
import { EmojiChoice } from './EmojiChoice';
import { TrainingCard } from './TrainingCard';

export function TrainingNow({ friends }: { friends: Lifter[] }) {
  const [emoji, setEmoji] = useState<CheerEmoji>(CHEER_EMOJI[0]);
  const { training: known, now } = useKnownTraining();
  const friendsById = new Map(friends.map((friend) => [friend.id, friend]));
  const cards = (known ?? []).flatMap((training) => {
    const friend = friendsById.get(training.userId);
    return friend ? [{ friend, training }] : [];
  });

  return (
    <Column>
      <Row gap="sm" style={styles.title}>
        <View style={[styles.dot, cards.length > 0 && styles.live]} />
        <Text role="heading" variant="heading" grow>
          Training now
        </Text>
        {cards.length > 0 && <EmojiChoice emoji={emoji} onChange={setEmoji} />}
      </Row>
      {cards.length > 0 ? (
        <FlatList
          horizontal
          data={cards}
          keyExtractor={({ friend }) => friend.id}
          renderItem={({ item }) => <TrainingCard {...item} emoji={emoji} now={now} />}
          initialNumToRender={5}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        />
      ) : (
        <Card style={styles.quiet}>
          <IconDisc icon={known ? 'moon' : 'cloud-offline'} color="muted" ground="track" size={40} />
          <Text variant="secondary" color="muted" grow>
            {known
              ? 'Nobody’s lifting right now. Friends show up here the moment they start.'
              : 'You’ll see who’s lifting as soon as we’re connected.'}
          </Text>
        </Card>
      )}
    </Column>
  );
}

const styles = themedStyles((palette) => ({
  title: { minHeight: 44 },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: palette.outline },
  live: { backgroundColor: palette.gain },
  strip: { marginHorizontal: -space.lg },
  cards: { gap: 10, paddingHorizontal: space.lg },
  quiet: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
}));
