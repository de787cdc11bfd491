import type { Post } from '@rackmates/core/posts/contract';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Column, Notice, Skeleton } from '../../components/ui';
import { useQueuedPosts } from '../../hooks/data/queue';
import type { useCrew } from '../../hooks/query/crew';
import { space, themedStyles } from '../../theme';
import { PendingPost } from './feed/PendingPost';
import { Invitation } from './Invitation';
import { PeopleSection } from './people/PeopleSection';
import { TrainingNow } from './training/TrainingNow';

const REQUESTS_SHOWN = 2;

/** All that stands above the feed. Without a feed, the feed's own state speaks for the whole screen. */
export function CrewTop({ crew, posts }: { crew: ReturnType<typeof useCrew>; posts: Post[] | undefined }) {
  const { data } = crew;
  // A post whose reply was lost is in the feed while it is still in the queue.
  const queued = useQueuedPosts().filter(({ id }) => !posts?.some((post) => post.id === id));
  return (
    <Column gap="md" style={styles.top}>
      <OfflineBanner />
      {data && <PeopleSection title="Requests" people={data.incoming} most={REQUESTS_SHOWN} crew={data} />}
      {data && (data.friends.length > 0 ? <TrainingNow friends={data.friends} /> : <Invitation />)}
      {crew.isLoading && <Skeleton count={1} height={168} />}
      {crew.isLoadingError && posts && (
        <Notice
          kind="error"
          message="Couldn’t load who is training."
          action={{ label: 'Retry', onPress: crew.refetch }}
        />
      )}
      {queued.map((post) => <PendingPost key={post.id} post={post} />).reverse()}
    </Column>
  );
}

const styles = themedStyles(() => ({
  top: { paddingBottom: space.md },
}));
