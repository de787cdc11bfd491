import type { PostComment } from '@rackmates/core/posts/contract';
import { MINUTE } from '@rackmates/core/time/spans';
import { useState } from 'react';
import { Button, ListGroup, SectionTitle, Text } from '../../../components/ui';
import { formatAgo } from '../../../format/dates';
import { useNow } from '../../../hooks/useNow';
import { CommentRow } from './CommentRow';

const SHOWN_AT_ONCE = 30;

export function Comments({ comments }: { comments: PostComment[] }) {
  const now = useNow(MINUTE);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  return (
    <>
      <SectionTitle title="Comments" />
      {comments.length > shown && (
        <Button
          small
          look="link"
          label="Show earlier comments"
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
      {comments.length === 0 ? (
        <Text color="muted">No comments yet. Say something good.</Text>
      ) : (
        <ListGroup>
          {comments.slice(-shown).map((comment) => (
            <CommentRow key={comment.id} comment={comment} age={formatAgo(comment.createdAt, now)} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
