import type { Post } from '@rackmates/core/posts/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { addComment, deleteComment, deletePost, fetchFeed, fetchPost, setLike } from '../../api/posts';
import { useFailureToast } from '../crew/useFailureToast';
import { useApi } from '../useApi';

type Feed = InfiniteData<Awaited<ReturnType<typeof fetchFeed>>>;
type PostDetail = Awaited<ReturnType<typeof fetchPost>>;

const keys = {
  all: ['posts'],
  feed: ['posts', 'feed'],
  detail: (postId: string) => ['posts', 'detail', postId],
  like: (postId: string) => ['posts', 'like', postId],
};

export function useFeed() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keys.feed,
    queryFn: ({ pageParam }) => fetchFeed(api, pageParam ?? undefined),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next,
    select: (feed) => feed.pages.flatMap((page) => page.posts),
    subscribed: useIsFocused(),
  });
}

/** Its data is null once the post is gone. */
export function usePostDetail(postId: string) {
  const api = useApi();
  return useQuery({ queryKey: keys.detail(postId), queryFn: () => fetchPost(api, postId), staleTime: 0 });
}

export function usePostCache() {
  const client = useQueryClient();
  const changeFeed = (change: (posts: Post[]) => Post[]) =>
    client.setQueryData<Feed>(
      keys.feed,
      (feed) =>
        feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, posts: change(page.posts) })) },
    );
  const refresh = () => client.invalidateQueries({ queryKey: keys.all });
  return {
    refresh,
    /** Drops every page but the first, so that a pull to refresh costs one request. */
    restartFeed() {
      client.setQueryData<Feed>(
        keys.feed,
        (feed) => feed && { pages: feed.pages.slice(0, 1), pageParams: [null] },
      );
      return refresh();
    },
    change(postId: string, change: (post: Post) => Post) {
      changeFeed((posts) => posts.map((post) => (post.id === postId ? change(post) : post)));
      client.setQueryData<PostDetail>(
        keys.detail(postId),
        (detail) => detail && { ...detail, post: change(detail.post) },
      );
    },
    drop: (postId: string) => changeFeed((posts) => posts.filter((post) => post.id !== postId)),
  };
}

export function useLike(postId: string) {
  const api = useApi();
  const client = useQueryClient();
  const cache = usePostCache();
  const show = (liked: boolean) =>
    cache.change(postId, (post) => ({
      ...post,
      liked,
      likeCount: post.likeCount + Number(liked) - Number(post.liked),
    }));
  return useMutation({
    mutationKey: keys.like(postId),
    // Quick taps reach the server in order, and only the last one settles what is shown.
    scope: { id: postId },
    mutationFn: (liked: boolean) => setLike(api, postId, liked),
    onMutate: show,
    onError: useFailureToast(),
    onSettled(_, error, liked) {
      if (client.isMutating({ mutationKey: keys.like(postId) }) === 1) show(error ? !liked : liked);
    },
  });
}

export function useDeletePost() {
  const api = useApi();
  const cache = usePostCache();
  return useMutation({
    mutationFn: (postId: string) => deletePost(api, postId),
    onSuccess: (_, postId) => cache.drop(postId),
    onError: useFailureToast(),
  });
}

export function useAddComment(postId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (comment: { id: string; body: string }) => addComment(api, postId, comment),
    onSuccess: usePostCache().refresh,
  });
}

export function useDeleteComment() {
  const api = useApi();
  return useMutation({
    mutationFn: (commentId: string) => deleteComment(api, commentId),
    onSuccess: usePostCache().refresh,
    onError: useFailureToast(),
  });
}
