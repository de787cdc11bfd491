import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { leadersOf } from '@rackmates/core/rivalries/lead';
import { isOpen } from '@rackmates/core/rivalries/rivalry';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import { Appear, Column, IconDisc, Row, Text } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { NewRivalryButton } from '../NewRivalryButton';

/** The winner of a rivalry that has ended, or why one is not running. */
export function StateBanner({ rivalry }: { rivalry: Rivalry }) {
  const words = useRivalryWords(rivalry);
  const winners = leadersOf(rivalry.standings);
  const winningScore = `${winners.length > 1 ? 'Winners' : 'Winner'} with ${words.score(winners[0]?.score ?? 0)}`;
  const hasEnded = rivalry.state === 'ended';
  return (
    <Appear key={rivalry.state} from="small" style={[styles.banner, hasEnded && styles.golden]}>
      <Row role="status" gap="md" style={styles.news}>
        {hasEnded ? (
          <IconDisc icon="trophy" color="onLight" ground="record" size={48} />
        ) : (
          <IconDisc icon={isOpen(rivalry) ? 'hourglass' : 'flag'} color="text" ground="veil" />
        )}
        <Column grow>
          <Text variant={hasEnded ? 'cardTitle' : 'heading'} numberOfLines={3}>
            {words.headline()}
          </Text>
          {rivalry.state !== 'cancelled' && (
            <Text variant="secondary" color="onRivalry">
              {hasEnded ? winningScore : `The first join starts it. Ends ${words.lastDay}.`}
            </Text>
          )}
        </Column>
      </Row>
      {!isOpen(rivalry) && (
        <NewRivalryButton
          small
          look="light"
          label={hasEnded ? 'Rematch' : 'Try again'}
          rematchOf={rivalry.id}
          style={styles.again}
        />
      )}
    </Appear>
  );
}

const styles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.shade,
  },
  golden: { borderWidth: 1.5, borderColor: palette.record },
  news: { flexGrow: 100, flexBasis: 190 },
  again: { flexGrow: 1 },
}));
