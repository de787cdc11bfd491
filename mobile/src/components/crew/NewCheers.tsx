import { SECOND } from '@rackmates/core/time/spans';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatNames } from '../../format/words';
import { useCheerCache, useReceivedCheers } from '../../hooks/query/cheers';
import { useServices } from '../../hooks/useServices';
import { column, radius, shadow, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Appear, Avatar, Text } from '../ui';
import { cheerers } from './cheerers';

const SHOWN_FOR = 5 * SECOND;
/** Under the header's buttons, so that Finish stays in sight. */
const BELOW_TITLE = space.lg + TOUCH_TARGET;

/** The cheers that the lifter has not seen yet. Those that came while the app slept wait for it to wake. */
export function NewCheers({ workoutId }: { workoutId: string }) {
  const { haptics, foreground } = useServices();
  const { top } = useSafeAreaInsets();
  const isInFront = useSyncExternalStore(foreground.subscribe, foreground.current);
  const { cheers, shownIds } = useReceivedCheers(workoutId, { live: true });
  const { markShown } = useCheerCache();

  const unseen = isInFront ? cheers.filter(({ id }) => !shownIds.includes(id)) : [];
  const newest = unseen.at(-1);
  const newestId = newest?.id;
  const senders = cheerers(unseen).map(({ displayName }) => displayName);
  const names = formatNames(senders, 2);
  const words = `${senders.length > 1 ? 'are' : 'is'} cheering you on`;

  const announce = useEffectEvent(() => {
    haptics.play('cheer');
    AccessibilityInfo.announceForAccessibility(`${names} ${words}`);
  });
  const dismiss = useEffectEvent(() => markShown(workoutId));
  useEffect(() => {
    if (!newestId) return;
    announce();
    const timer = setTimeout(() => dismiss(), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [newestId]);

  if (!newest) return null;
  return (
    <View style={[styles.layer, { top: top + BELOW_TITLE }]}>
      <Appear key={newest.id} from="above" role="status" style={styles.banner}>
        <Avatar person={newest.from} size={30} />
        <Text grow numberOfLines={2}>
          <Text variant="strong">{names}</Text> {words}
        </Text>
        <Text variant="figure">{newest.emoji}</Text>
      </Appear>
    </View>
  );
}

const styles = themedStyles((palette) => ({
  layer: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'none' },
  banner: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: palette.cheer,
    borderRadius: radius.button,
    backgroundColor: palette.page,
    boxShadow: shadow.floating,
  },
}));
