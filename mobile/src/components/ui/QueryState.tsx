import type { FetchStatus } from '@tanstack/react-query';
import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryStateProps {
  query: { error: unknown; fetchStatus: FetchStatus; refetch: () => unknown };
  count?: number;
  height?: number;
}

/** What to show while a server read has no data: that it is offline, has failed, or is loading. */
export function QueryState({ query, ...skeleton }: QueryStateProps) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline"
        color="muted"
        title="No connection"
        message="This will load when you’re back online. Logging works without it."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle')
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton {...skeleton} />;
}
