import type { Post } from '@rackmates/core/posts/contract';
import { MINUTE } from '@rackmates/core/time/spans';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, Tap, Text } from '../../../components/ui';
import { formatAgo } from '../../../format/dates';
import { useNow } from '../../../hooks/useNow';
import { themedStyles } from '../../../theme';
import { PostActions } from './PostActions';
import { PostHeading } from './PostHeading';
import { PostPhoto } from './PostPhoto';
import { usePostMenu } from './usePostMenu';

interface PostCardProps {
  post: Post;
  /** Given on Post Detail. In the feed, the photo and the comments lead there. */
  opened?: { onComments: () => void; onGone: () => void };
  children?: ReactNode;
}

export function PostCard({ post, opened, children }: PostCardProps) {
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const showOptions = usePostMenu(post, opened?.onGone);
  const open = () => navigation.navigate('PostDetail', { postId: post.id });
  const photo = <PostPhoto post={post} />;
  return (
    <Card flush role="article" aria-label={`Post by ${post.author.displayName}`}>
      <PostHeading author={post.author} detail={formatAgo(post.createdAt, now)} onOptions={showOptions} />
      {opened ? (
        photo
      ) : (
        <Tap label={`Open ${post.author.displayName}’s post`} onPress={open}>
          {photo}
        </Tap>
      )}
      <PostActions post={post} onComments={opened?.onComments ?? open} />
      {post.caption !== '' && <Text style={styles.caption}>{post.caption}</Text>}
      {children}
    </Card>
  );
}

const styles = themedStyles(() => ({
  caption: { marginTop: -4, paddingHorizontal: 14, paddingBottom: 14 },
}));
