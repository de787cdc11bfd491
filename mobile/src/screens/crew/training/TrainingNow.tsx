import { CHEER_EMOJI, type CheerEmoji } from '@rackmates/core/crew/cheers';
import { PRESENCE_LIFE } from '@rackmates/core/crew/presence';
import { SECOND } from '@rackmates/core/time/spans';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Card, Column, IconDisc, Row, Text } from '../../../components/ui';
import { useIsConnected } from '../../../hooks/crew/useRealtime';
import type { Crew } from '../../../hooks/query/crew';
import { useNow } from '../../../hooks/useNow';
import { radius, space, themedStyles } from '../../../theme';
import { EmojiChoice } from './EmojiChoice';
import { TrainingCard } from './TrainingCard';

export function TrainingNow({ crew, readAt }: { crew: Crew; readAt: number }) {
  const [emoji, setEmoji] = useState<CheerEmoji>(CHEER_EMOJI[0]);
  const now = useNow(15 * SECOND);
  // Cut off for longer than a heartbeat lasts, the phone no longer knows who is training.
  const isKnown = useIsConnected() || now - readAt < PRESENCE_LIFE;
  const friends = new Map(crew.friends.map((friend) => [friend.id, friend]));
  const cards = (isKnown ? crew.training : []).flatMap((training) => {
    const friend = friends.get(training.userId);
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
          <IconDisc icon={isKnown ? 'moon' : 'cloud-offline'} color="muted" ground="track" size={40} />
          <Text variant="secondary" color="muted" grow>
            {isKnown
              ? 'Nobody’s lifting right now. Friends show up here the moment they start.'
              : 'You’ll see who’s lifting once you’re back online.'}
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
