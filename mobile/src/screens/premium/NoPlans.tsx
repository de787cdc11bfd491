import type { UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError';
import { Notice, Skeleton } from '../../components/ui';

/** Why the Paywall has no prices to show. */
export function NoPlans({ query }: { query: UseQueryResult }) {
  if (query.isPaused)
    return <Notice icon="cloud-offline" message="You’re offline. Connect to see the plans." />;
  if (query.isFetching) return <Skeleton count={1} height={104} />;
  if (!query.error) return <Notice kind="warning" message="Purchases aren’t available right now." />;
  return (
    <Notice
      kind="error"
      message={query.error instanceof ApiError ? query.error.message : 'The store didn’t send its prices.'}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}
