import { EmptyState, ErrorState, Header, Screen, Scroll, Skeleton } from '../../components/ui';
import type { Stored } from '../../hooks/data/useStored';

function Reason({ data, error, retry }: Stored<unknown>) {
  if (error) return <ErrorState title="Couldn’t open this workout" error={error} onRetry={retry} />;
  if (data === undefined) return <Skeleton height={160} />;
  return (
    <EmptyState
      icon="trash"
      color="muted"
      title="This workout is gone"
      message="It was deleted. Any records it set still stand."
    />
  );
}

/** The screen while a workout is read, or when it cannot be or no longer exists. */
export function WorkoutUnavailable({ stored }: { stored: Stored<unknown> }) {
  return (
    <Screen header={<Header title="Workout" />}>
      <Scroll>
        <Reason {...stored} />
      </Scroll>
    </Screen>
  );
}
