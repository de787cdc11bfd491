import type { Post } from '@rackmates/core/posts/contract';
import { Appear, Icon, Row, Tap, Text } from '../../../components/ui';
import { formatDuration } from '../../../format/durations';
import { formatCount, formatNumber } from '../../../format/numbers';
import { useLike } from '../../../hooks/query/posts';
import { useServices } from '../../../hooks/useServices';
import { space, themedStyles, TOUCH_TARGET } from '../../../theme';

export function PostActions({ post, onComments }: { post: Post; onComments: () => void }) {
  const { haptics } = useServices();
  const like = useLike(post.id);
  const { durationMs, sets } = post.workout;
  const figures = [durationMs > 0 && formatDuration(durationMs), formatCount(sets, 'set')];
  return (
    <Row style={styles.actions}>
      <Tap
        label={`${post.liked ? 'Unlike' : 'Like'}, ${formatCount(post.likeCount, 'like')}`}
        style={styles.action}
        onPress={() => {
          haptics.play('key');
          like.mutate(!post.liked);
        }}
      >
        {post.liked ? (
          <Appear from="small">
            <Icon name="heart" size={24} color="like" />
          </Appear>
        ) : (
          <Icon name="heart-outline" size={24} />
        )}
        <Text variant="strong" tabular>
          {formatNumber(post.likeCount)}
        </Text>
      </Tap>
      <Tap label={formatCount(post.commentCount, 'comment')} style={styles.action} onPress={onComments}>
        <Icon name="chatbubble-outline" size={22} />
        <Text variant="strong" tabular>
          {formatNumber(post.commentCount)}
        </Text>
      </Tap>
      <Text variant="secondary" color="muted" grow style={styles.figures}>
        {figures.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = themedStyles(() => ({
  actions: { paddingLeft: 6, paddingRight: 14, paddingVertical: 2 },
  action: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  figures: { textAlign: 'right' },
}));
