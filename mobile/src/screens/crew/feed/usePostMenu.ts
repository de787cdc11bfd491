import type { Post } from '@rackmates/core/posts/contract';
import { useDialog, useMenu } from '../../../components/ui';
import { useMe } from '../../../hooks/data/account';
import { useDeletePost } from '../../../hooks/query/posts';
import { useSafetyItems } from '../useSafetyItems';

export function usePostMenu({ id, author }: Post, onGone?: () => void): () => void {
  const showMenu = useMenu();
  const dialog = useDialog();
  const isMine = useMe().id === author.id;
  const deletion = useDeletePost();
  const safetyItems = useSafetyItems({ kind: 'post', targetId: id }, author, onGone);

  async function askAndDelete() {
    const confirmed = await dialog.confirm({
      title: 'Delete this post?',
      message: 'Its photo, likes and comments go with it. The workout stays.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    // `mutate` callbacks are dropped if a socket event unmounts the card first. The mutation shows its own error.
    if (confirmed) await deletion.mutateAsync(id).then(onGone, () => undefined);
  }

  return () =>
    showMenu({
      title: isMine ? 'Your post' : `${author.displayName}’s post`,
      items: isMine
        ? [{ label: 'Delete post', icon: 'trash-outline', destructive: true, onPress: askAndDelete }]
        : safetyItems,
    });
}
