import type { Stored } from '../../hooks/data/useStored';
import { ErrorState, Skeleton } from '../ui';

interface UnreadProps {
  stored: Pick<Stored<unknown>, 'error' | 'retry'>;
  count?: number;
  height?: number;
}

/** What to show until something has been read from the device: that it is loading, or why it failed. */
export function Unread({ stored: { error, retry }, ...skeleton }: UnreadProps) {
  return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton {...skeleton} />;
}
