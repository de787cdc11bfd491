import { EmptyState, Notice, QueryState, Skeleton, Text } from '../../../components/ui';
import { useQueuedPosts } from '../../../hooks/data/queue';
import type { useFeed } from '../../../hooks/query/posts';

const POST_HEIGHT = 320;

interface FeedEndProps {
  feed: ReturnType<typeof useFeed>;
  hasFriends: boolean;
  onRetry: () => void;
}

/** What follows the last post, or stands in for the posts when there are none. */
export function FeedEnd({ feed, hasFriends, onRetry }: FeedEndProps) {
  const hasPending = useQueuedPosts().length > 0;
  const { data: posts, error, fetchStatus } = feed;
  if (!posts)
    return <QueryState query={{ error, fetchStatus, refetch: onRetry }} count={2} height={POST_HEIGHT} />;
  if (feed.isFetchingNextPage) return <Skeleton count={1} height={POST_HEIGHT} />;
  if (feed.isFetchNextPageError) {
    return (
      <Notice
        kind="error"
        message="Couldn’t load older posts."
        action={{ label: 'Retry', onPress: feed.fetchNextPage }}
      />
    );
  }
  if (feed.hasNextPage) return null;
  if (posts.length > 0) {
    return (
      <Text variant="secondary" color="muted" centered>
        You’re all caught up
      </Text>
    );
  }
  if (!hasFriends || hasPending) return null;
  return (
    <EmptyState
      icon="camera"
      title="No selfies yet"
      message="Finish a workout and tap Post selfie. Only your friends will see it."
    />
  );
}
