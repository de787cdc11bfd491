import { useIsOffline } from '../../hooks/data/sync';
import { Notice } from '../ui';

export function OfflineBanner() {
  if (!useIsOffline()) return null;
  return <Notice icon="cloud-offline" message="Offline. Showing what’s saved on this phone." />;
}
