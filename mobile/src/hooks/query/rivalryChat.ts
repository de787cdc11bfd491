import type { RivalryMessage } from '@rackmates/core/rivalries/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { fetchMessages, markChatRead } from '../../api/rivalries';
import { useApi } from '../useApi';
import { patchCached, readAfresh } from './liveCache';
import { patchRivalry } from './rivalries';

type ChatPages = InfiniteData<Awaited<ReturnType<typeof fetchMessages>>>;

const keys = { all: ['rivalryChat'], chat: (rivalryId: string) => ['rivalryChat', rivalryId] };

const messagesIn = ({ pages }: ChatPages) => pages.flatMap(({ messages }) => messages);

/** Newest first. */
export function useChat(rivalryId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keys.chat(rivalryId),
    queryFn: ({ pageParam }) => fetchMessages(api, rivalryId, pageParam ?? undefined),
    initialPageParam: null as number | null,
    getNextPageParam: ({ messages, hasOlder }) => (hasOlder ? messages.at(-1)?.position : undefined),
    select: messagesIn,
  });
}

export function useMarkRead(rivalryId: string) {
  const api = useApi();
  const client = useQueryClient();
  const clearCount = () => patchRivalry(client, rivalryId, () => ({ unread: 0 }));
  return useMutation({
    mutationFn: (position: number) => markChatRead(api, rivalryId, position),
    onSuccess: clearCount,
  }).mutate;
}

export const refreshChats = (client: QueryClient) => void readAfresh(client, keys.all);

function withMessage(chat: ChatPages, message: RivalryMessage): ChatPages {
  const home = chat.pages.find(
    ({ messages, hasOlder }) => !hasOlder || messages.some(({ position }) => position <= message.position),
  );
  const insert = (messages: RivalryMessage[]) =>
    [message, ...messages.filter(({ id }) => id !== message.id)].sort((a, b) => b.position - a.position);
  return {
    ...chat,
    pages: chat.pages.map((page) => (page === home ? { ...page, messages: insert(page.messages) } : page)),
  };
}

/** Puts a new or changed line in its place. One older than every loaded page comes with its own page. */
export const receiveMessage = (client: QueryClient, message: RivalryMessage) =>
  void patchCached<ChatPages>(client, keys.chat(message.rivalryId), (chat) => withMessage(chat, message));
