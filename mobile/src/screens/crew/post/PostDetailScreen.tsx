import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { EmptyState, Header, QueryState, Screen, Scroll } from '../../../components/ui';
import { usePostDetail } from '../../../hooks/query/posts';
import type { ScreenProps } from '../../../navigation/screenTable';
import { PostCard } from '../feed/PostCard';
import { CommentComposer } from './CommentComposer';
import { Comments } from './Comments';
import { LikedBy } from './LikedBy';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params;
  const navigation = useNavigation();
  const query = usePostDetail(postId);
  const scroll = useRef<ScrollView>(null);
  const showNewest = () => scroll.current?.scrollToEnd();
  const detail = query.data;

  return (
    <Screen
      hasFields
      header={<Header title="Post" />}
      footer={detail && <CommentComposer postId={postId} onSent={() => requestAnimationFrame(showNewest)} />}
    >
      <Scroll ref={scroll}>
        <OfflineBanner />
        {detail === undefined && <QueryState query={query} count={1} height={420} />}
        {detail === null && (
          <EmptyState
            icon="image"
            color="muted"
            title="This post is gone"
            message="It was deleted, or is no longer shared with you."
          />
        )}
        {detail && (
          <>
            <PostCard
              post={detail.post}
              opened={{ onComments: showNewest, onGone: () => navigation.goBack() }}
            >
              <LikedBy people={detail.likedBy} liked={detail.post.liked} />
            </PostCard>
            <Comments comments={detail.comments} />
          </>
        )}
      </Scroll>
    </Screen>
  );
}
