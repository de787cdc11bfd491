import type { Rivalry } from '@rackmates/core/rivalries/contract';
import type { Day } from '@rackmates/core/time/day';
import { memo } from 'react';
import { View } from 'react-native';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import { Avatar, Column, Row, Tap, Text } from '../../../components/ui';
import { WorkoutCard } from '../../../components/workoutCard/WorkoutCard';
import { formatNearDay } from '../../../format/dates';
import { useMe, useUnit } from '../../../hooks/data/account';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';
import type { Line } from './chatLines';
import { Delivery } from './Delivery';
import { useLineMenu } from './useLineMenu';

const FACE = 30;

export const ChatLine = memo(function ChatLine({
  line,
  rivalry,
  today,
}: {
  line: Line;
  rivalry: Rivalry;
  today: Day;
}) {
  const { author, card, body = '' } = line;
  const isOwn = author.id === useMe().id;
  const unit = useUnit();
  const words = useRivalryWords(rivalry);
  const openMenu = useLineMenu(line);
  const said = card ? words.cardLine(card, author) : body;
  const content = card ? <WorkoutCard workout={card} unit={unit} subtitle={said} /> : <Text>{said}</Text>;
  const frame = card ? styles.card : [styles.bubble, isOwn ? styles.ownBubble : styles.theirBubble];

  return (
    <Column gap="sm" style={line.opensRun ? styles.newRun : styles.sameRun}>
      {line.opensDay && (
        <Text variant="secondary" color="muted" centered>
          {formatNearDay(line.day, today)}
        </Text>
      )}
      <Row gap="sm" style={styles.line}>
        <View style={styles.face}>{!isOwn && line.closesRun && <Avatar person={author} size={FACE} />}</View>
        {isOwn ? (
          <Column grow gap="xs" style={styles.own}>
            <View style={frame}>{content}</View>
            <Delivery line={line} />
          </Column>
        ) : (
          <Column grow gap="xs" style={styles.theirs}>
            {line.opensRun && !card && (
              <Text variant="caption" color="muted" numberOfLines={1} style={styles.author}>
                {author.displayName}
              </Text>
            )}
            <Tap label={`${card?.name ?? author.displayName}: ${said}`} style={frame} onPress={openMenu}>
              {content}
            </Tap>
          </Column>
        )}
      </Row>
    </Column>
  );
});

const styles = themedStyles((palette) => ({
  newRun: { paddingTop: space.md },
  sameRun: { paddingTop: space.xs },
  line: { alignItems: 'flex-end' },
  face: { width: FACE },
  own: { alignItems: 'flex-end' },
  theirs: { alignItems: 'flex-start' },
  author: { maxWidth: '100%', paddingHorizontal: space.md },
  card: { alignSelf: 'stretch' },
  bubble: {
    maxWidth: '90%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  ownBubble: { backgroundColor: palette.action, borderBottomRightRadius: 6 },
  theirBubble: { backgroundColor: palette.card, borderBottomLeftRadius: 6 },
}));
