import type { NewReport } from '@rackmates/core/moderation/contract';
import type { Lifter } from '@rackmates/core/users/contract';
import type { MenuItem } from '../../components/ui';
import { useBlock } from '../../hooks/crew/useBlock';
import { useReport } from '../../hooks/crew/useReport';

/** The Report and Block items of the menu on anything of someone else's. `onGone` runs after either. */
export function useSafetyItems(
  target: Omit<NewReport, 'reason'>,
  author: Lifter,
  onGone?: () => void,
): MenuItem[] {
  const report = useReport();
  const block = useBlock();
  return [
    {
      label: `Report ${target.kind === 'person' ? author.displayName : target.kind}`,
      icon: 'flag-outline',
      onPress: () => report(target, author, onGone),
    },
    {
      label: `Block ${author.displayName}`,
      icon: 'ban',
      destructive: true,
      onPress: async () => (await block(author)) && onGone?.(),
    },
  ];
}
