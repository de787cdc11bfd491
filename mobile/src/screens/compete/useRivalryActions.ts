import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { isOpen } from '@rackmates/core/rivalries/rivalry';
import { reasonFor } from '../../api/ApiError';
import { useDialog, useToast } from '../../components/ui';
import { useRivalryAction } from '../../hooks/query/rivalries';

const QUESTIONS = {
  decline: {
    title: 'Decline this rivalry?',
    message: 'You won’t be able to join it later.',
    confirmLabel: 'Decline',
  },
  leave: {
    title: 'Leave this rivalry?',
    message: 'You’ll be out of the standings and the chat for good.',
    confirmLabel: 'Leave',
  },
  remove: {
    title: 'Remove this rivalry?',
    message: 'You’ll no longer see it or its chat. It stays for the others.',
    confirmLabel: 'Remove',
  },
  cancel: {
    title: 'Cancel this rivalry?',
    message: 'Your invitations will be withdrawn.',
    confirmLabel: 'Cancel rivalry',
  },
};

/** Each action tells whether it went through, and shows the reason when it did not. */
export function useRivalryActions(rivalry: Rivalry) {
  const dialog = useDialog();
  const toast = useToast();
  const { mutateAsync, isPending, variables } = useRivalryAction(rivalry.id);
  type Action = Parameters<typeof mutateAsync>[0];

  async function run(action: Action) {
    try {
      await mutateAsync(action);
      return true;
    } catch (error) {
      toast({ kind: 'error', message: reasonFor(error) });
      return false;
    }
  }
  const askThenRun = async (question: keyof typeof QUESTIONS, action: Action) =>
    (await dialog.confirm({ ...QUESTIONS[question], cancelLabel: 'Keep it', destructive: true })) &&
    run(action);

  return {
    running: isPending ? variables : undefined,
    join: () => run('join'),
    decline: () => askThenRun('decline', 'leave'),
    leave: () => askThenRun(isOpen(rivalry) ? 'leave' : 'remove', 'leave'),
    cancel: () => askThenRun('cancel', 'cancel'),
  };
}
