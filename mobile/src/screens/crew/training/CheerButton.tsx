import { cheerWait, type CheerEmoji } from '@rackmates/core/crew/cheers';
import { SECOND } from '@rackmates/core/time/spans';
import type { Lifter } from '@rackmates/core/users/contract';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { formatClock } from '../../../format/durations';
import { useSendCheer } from '../../../hooks/query/cheers';
import type { Training } from '../../../hooks/query/crew';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';

/** Its own component, so that nothing ticks each second once the wait is over. */
function Cooldown({ cheeredAt, onOver }: { cheeredAt: number; onOver: (cheeredAt: number) => void }) {
  const secondsLeft = Math.ceil(cheerWait(cheeredAt, useNow(SECOND)) / SECOND);
  useEffect(() => {
    if (secondsLeft === 0) onOver(cheeredAt);
  }, [secondsLeft, cheeredAt, onOver]);
  return (
    <View style={styles.cooldown}>
      <Text variant="strong" tabular>
        Sent · {formatClock(secondsLeft)}
      </Text>
    </View>
  );
}

interface CheerButtonProps {
  friend: Lifter;
  training: Training;
  emoji: CheerEmoji;
}

export function CheerButton({ friend, training: { workoutId, cheeredAt }, emoji }: CheerButtonProps) {
  const { haptics } = useServices();
  const cheer = useSendCheer();
  const [waitedOut, setWaitedOut] = useState<number | null>(null);
  if (cheeredAt !== null && cheeredAt !== waitedOut)
    return <Cooldown cheeredAt={cheeredAt} onOver={setWaitedOut} />;
  return (
    <Button
      small
      label={`Cheer ${friend.displayName}`}
      title={cheer.isPending ? 'Cheer' : `${emoji} Cheer`}
      busy={cheer.isPending}
      onPress={() => {
        haptics.play('key');
        cheer.mutate({ toUserId: friend.id, workoutId, emoji });
      }}
    />
  );
}

const styles = themedStyles((palette) => ({
  cooldown: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.field,
  },
}));
