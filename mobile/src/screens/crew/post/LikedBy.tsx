import type { Lifter } from '@rackmates/core/users/contract';
import { useState } from 'react';
import { AvatarStack } from '../../../components/crew/AvatarStack';
import { Avatar, Column, Icon, ListRow, Sheet, Tap, Text } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { formatNames } from '../../../format/words';
import { useMe } from '../../../hooks/data/account';
import { space, themedStyles } from '../../../theme';

/** The lifter's own like follows `liked`, so that it shows before the server has it. */
export function LikedBy({ people, liked }: { people: Lifter[]; liked: boolean }) {
  const me = useMe();
  const [isOpen, setOpen] = useState(false);
  const likers = [...(liked ? [me] : []), ...people.filter(({ id }) => id !== me.id)];
  if (likers.length === 0) return null;
  const summary = `Liked by ${formatNames(likers.map((liker) => (liker === me ? 'you' : liker.displayName)))}`;
  return (
    <>
      <Tap label={summary} style={styles.summary} onPress={() => setOpen(true)}>
        <AvatarStack people={likers} />
        <Text variant="secondary" color="soft" numberOfLines={2} grow>
          {summary}
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Tap>
      {isOpen && (
        <Sheet title={formatCount(likers.length, 'like')} onClose={() => setOpen(false)}>
          <Column style={styles.likers}>
            {likers.map((liker) => (
              <ListRow
                key={liker.id}
                leading={<Avatar person={liker} />}
                title={liker.displayName}
                subtitle={`@${liker.handle}`}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = themedStyles((palette) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  likers: { marginHorizontal: -space.lg },
}));
