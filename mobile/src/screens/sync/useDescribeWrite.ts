import type { IconName } from '../../components/ui';
import { formatNearDay } from '../../format/dates';
import { useExerciseLookup } from '../../hooks/data/account';
import { useToday } from '../../hooks/useNow';
import type { Write } from '../../store/queue/queueItem';

interface WriteDescription {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** Names a queued write by the thing that the lifter did. */
export function useDescribeWrite() {
  const exerciseOf = useExerciseLookup();
  const today = useToday();
  return (write: Write): WriteDescription => {
    switch (write.kind) {
      case 'workout':
      case 'import': {
        const { name, day, imported } = write.value;
        const subtitle = `${imported ? 'Imported workout' : 'Workout'} · ${formatNearDay(day, today)}`;
        return { icon: 'barbell', title: name || 'Workout', subtitle };
      }
      case 'deletion':
        return { icon: 'trash', title: 'Deleted workout', subtitle: 'Its records stay' };
      case 'exercise':
        return { icon: 'create', title: write.value.name, subtitle: 'Custom exercise' };
      case 'exerciseSettings':
        return { icon: 'pin', title: exerciseOf(write.id).name, subtitle: 'Pinned note and rest time' };
      case 'split':
        return { icon: 'calendar', title: write.value.name, subtitle: 'Split' };
      case 'preferences':
        return { icon: 'settings', title: 'Settings', subtitle: 'Units, rest and alerts' };
      case 'post':
        return { icon: 'camera', title: write.post.caption || 'Selfie', subtitle: 'Post to your crew' };
      case 'message':
        return { icon: 'chatbubble', title: write.message.body, subtitle: 'Rivalry chat' };
    }
  };
}
