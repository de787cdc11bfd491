import type { Lifter } from '@rackmates/core/users/contract';
import { useDialog, useToast } from '../../components/ui';
import { useSendBlock } from '../query/friendships';

/** Asks, then blocks. Resolves with whether the person was blocked. */
export function useBlock() {
  const dialog = useDialog();
  const toast = useToast();
  const { mutateAsync } = useSendBlock();
  return async ({ id, displayName }: Pick<Lifter, 'id' | 'displayName'>): Promise<boolean> => {
    const confirmed = await dialog.confirm({
      title: `Block ${displayName}?`,
      message:
        'You won’t be friends, and won’t see each other except in the standings of a rivalry you share. They aren’t told.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!confirmed) return false;
    return mutateAsync(id).then(
      () => {
        toast({ message: `${displayName} is blocked` });
        return true;
      },
      () => false,
    );
  };
}
