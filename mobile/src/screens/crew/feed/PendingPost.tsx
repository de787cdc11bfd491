import type { Refusal } from '@rackmates/core/api/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { QueuedPost } from '../../../api/postDelivery';
import { Button, Card, Column, Notice, Pill, Row, Text, useDialog, useMenu } from '../../../components/ui';
import { useMe } from '../../../hooks/data/account';
import { useIsOffline } from '../../../hooks/data/sync';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../store/hooks';
import { discardItem, retryItem } from '../../../store/queue/thunks';
import { themedStyles } from '../../../theme';
import { PhotoFrame } from './PhotoFrame';
import { PostHeading } from './PostHeading';

function useKeptPhoto(postId: string) {
  const { photos } = useServices();
  const [source, setSource] = useState<{ uri: string } | null>(null);
  useEffect(() => {
    void photos.keptUri(postId).then((uri) => setSource(uri === null ? null : { uri }));
  }, [photos, postId]);
  return source;
}

/** A post that is still in this phone's queue, or that the server refused. */
export function PendingPost({ post }: { post: QueuedPost & { refusal: Refusal | null } }) {
  const { id, workoutId, caption, refusal } = post;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const showMenu = useMenu();
  const me = useMe();
  const progress = useIsOffline() ? 'Posts when you’re back online' : 'Posting…';
  const source = useKeptPhoto(id);

  async function askAndDiscard() {
    const question = {
      title: 'Discard this post?',
      message: 'Your crew hasn’t seen it.',
      confirmLabel: 'Discard',
    };
    if (await dialog.confirm({ ...question, destructive: true })) dispatch(discardItem(id));
  }
  const showOptions = () =>
    showMenu({
      title: 'Your post',
      items: [{ label: 'Discard post', icon: 'trash-outline', destructive: true, onPress: askAndDiscard }],
    });

  return (
    <Card flush role="article" aria-label="Your unsent post">
      <PostHeading author={me} detail={refusal ? 'Not posted' : progress} onOptions={showOptions} />
      {refusal && (
        <Column gap="sm" style={styles.refusal}>
          <Notice kind="error" message={refusal.message} />
          <Row gap="sm" wrap>
            <Button
              small
              label="Change photo"
              onPress={() => navigation.navigate('PostSelfie', { workoutId, replaces: id })}
            />
            <Button small look="secondary" label="Retry" onPress={() => dispatch(retryItem(id))} />
          </Row>
        </Column>
      )}
      <PhotoFrame source={source} aspect={post.aspect} alt="Your selfie">
        {!refusal && <Pill icon="time" text="Pending" ground="page" />}
      </PhotoFrame>
      {caption !== '' && <Text style={styles.caption}>{caption}</Text>}
    </Card>
  );
}

const styles = themedStyles(() => ({
  refusal: { paddingHorizontal: 14, paddingBottom: 14 },
  caption: { padding: 14 },
}));
