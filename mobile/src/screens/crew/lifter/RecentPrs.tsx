import type { FriendFigures } from '@rackmates/core/crew/contract';
import { dayOf } from '@rackmates/core/time/day';
import { IconDisc, ListGroup, ListRow, SectionTitle, Text } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { useUnit } from '../../../hooks/data/account';
import { useToday } from '../../../hooks/useNow';
import { formatPr } from '../formatPr';

export function RecentPrs({ prs }: { prs: FriendFigures['recentPrs'] }) {
  const unit = useUnit();
  const today = useToday();
  return (
    <>
      <SectionTitle title="Recent PRs" />
      {prs.length === 0 ? (
        <Text color="muted">No PRs yet. The first set of any lift will be one.</Text>
      ) : (
        <ListGroup>
          {prs.map((pr) => (
            <ListRow
              key={pr.id}
              leading={<IconDisc icon="trophy" color="record" ground="recordTint" size={40} />}
              title={pr.exerciseName}
              subtitle={formatNearDay(dayOf(pr.achievedAt), today)}
              trailing={<Text variant="strong">{formatPr(pr, unit)}</Text>}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
