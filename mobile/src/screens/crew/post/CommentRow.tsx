import type { PostComment } from '@rackmates/core/posts/contract';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Column, IconButton, Row, Tap, Text, useDialog, useMenu } from '../../../components/ui';
import { useMe } from '../../../hooks/data/account';
import { useDeleteComment } from '../../../hooks/query/posts';
import { space, themedStyles } from '../../../theme';
import { useSafetyItems } from '../useSafetyItems';

export function CommentRow({ comment: { id, author, body }, age }: { comment: PostComment; age: string }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const showMenu = useMenu();
  const isMine = useMe().id === author.id;
  const deletion = useDeleteComment();
  const items = useSafetyItems({ kind: 'comment', targetId: id }, author);
  const title = `${author.displayName}’s comment`;

  async function askAndDelete() {
    const question = { title: 'Delete your comment?', confirmLabel: 'Delete', destructive: true };
    if (await dialog.confirm(question)) deletion.mutate(id);
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Tap
        label={author.displayName}
        style={styles.avatar}
        onPress={() => navigation.navigate('Lifter', { userId: author.id })}
      >
        <Avatar person={author} size={36} />
      </Tap>
      <Column grow style={styles.words}>
        <Row wrap style={styles.byline}>
          <Text variant="label" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="secondary" color="muted">
            {age}
          </Text>
        </Row>
        <Text>{body}</Text>
      </Column>
      {isMine ? (
        <IconButton
          label="Delete your comment"
          icon="trash-outline"
          color="muted"
          ground="clear"
          onPress={askAndDelete}
        />
      ) : (
        <IconButton
          label={`Options for ${title}`}
          icon="ellipsis-horizontal"
          color="muted"
          ground="clear"
          onPress={() => showMenu({ title, items })}
        />
      )}
    </Row>
  );
}

const styles = themedStyles(() => ({
  row: { alignItems: 'flex-start', paddingLeft: 10, paddingRight: space.xs, paddingVertical: space.sm },
  avatar: { padding: space.xs },
  words: { paddingVertical: 2, paddingLeft: 2 },
  byline: { columnGap: space.sm },
}));
