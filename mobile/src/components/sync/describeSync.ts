import { formatCount } from '../../format/numbers';
import type { SyncStatus } from '../../store/sync/selectors';
import type { ColorRole } from '../../theme';
import type { IconName } from '../ui';

interface SyncDescription {
  icon: IconName;
  color: ColorRole;
  title: string;
  detail: string;
}

/** The one thing about syncing that a lifter most needs to know. */
export function describeSync(status: SyncStatus): SyncDescription {
  const { unsent, failed } = status;
  if (status.cannotSave) {
    const detail = 'Free up some space, and keep Rackmates open until it has saved.';
    return { icon: 'warning', color: 'danger', title: 'This phone can’t save', detail };
  }
  if (failed > 0) {
    const title = `${formatCount(failed, 'change')} couldn’t be sent`;
    return {
      icon: 'alert-circle',
      color: 'danger',
      title,
      detail: 'Nothing is lost. It’s all on this phone.',
    };
  }
  if (status.isOffline) {
    const detail = 'What you log is saved on this phone, and sent when you’re back online.';
    return { icon: 'cloud-offline', color: 'muted', title: 'Offline', detail };
  }
  if (status.isServerFailing) {
    const detail =
      'The last try didn’t work. What you log is saved on this phone, and Rackmates keeps trying.';
    return { icon: 'time', color: 'record', title: 'Waiting to sync', detail };
  }
  if (status.restoring) {
    const detail = 'Records come first, then your newest workouts. You can train meanwhile.';
    return { icon: 'cloud-download', color: 'link', title: 'Restoring your training', detail };
  }
  if (unsent > 0) {
    const title = `Sending ${formatCount(unsent, 'change')}`;
    return { icon: 'cloud-upload', color: 'link', title, detail: 'It’s already saved on this phone.' };
  }
  const detail = 'Nothing is waiting. Each set goes to your account as you log it.';
  return { icon: 'cloud-done', color: 'gain', title: 'All synced', detail };
}
