import type { Lifter } from '@rackmates/core/users/contract';
import { useDialog } from '../../../components/ui';
import { useUnfriend } from '../../../hooks/query/friendships';

const questionsAbout = (name: string) => ({
  incoming: { title: `Decline ${name}’s request?`, message: 'They aren’t told.', confirmLabel: 'Decline' },
  outgoing: { title: `Withdraw your request to ${name}?`, confirmLabel: 'Withdraw' },
  friend: {
    title: `Remove ${name} from your crew?`,
    message: 'You’ll stop seeing each other’s workouts and selfies. They aren’t told.',
    confirmLabel: 'Remove',
  },
});

/** Asks, then declines, withdraws or removes. */
export function useEndFriendship({ id, displayName }: Lifter) {
  const dialog = useDialog();
  const unfriend = useUnfriend();
  return async (relation: keyof ReturnType<typeof questionsAbout>) => {
    if (await dialog.confirm({ ...questionsAbout(displayName)[relation], destructive: true }))
      unfriend.mutate(id);
  };
}
