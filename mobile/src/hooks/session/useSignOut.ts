import { useDialog } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { useSyncStatus } from '../data/sync';
import { useSession } from './useSession';

/** Asks, warning of any work that has not reached the server, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const { unsent } = useSyncStatus();
  const dialog = useDialog();
  return async () => {
    const confirmed = await dialog.confirm({
      title: unsent > 0 ? `Sign out with ${formatCount(unsent, 'unsent change')}?` : 'Sign out?',
      message:
        unsent > 0
          ? 'Unsent work stays on this phone, and is sent the next time you sign in here.'
          : 'Your training is backed up. Sign in again any time to get it back.',
      confirmLabel: 'Sign out',
      destructive: unsent > 0,
    });
    if (confirmed) await signOut();
  };
}
