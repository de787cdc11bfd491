import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useRealtime, useRealtimeEvent, useReconnect } from '../crew/useRealtime';
import { useMe } from '../data/account';
import { useOnDelivered } from '../data/queue';
import { refreshBoard } from '../query/board';
import { patchRivalry, refreshRivalries } from '../query/rivalries';
import { receiveMessage, refreshChats } from '../query/rivalryChat';

export function refreshCompete(client: QueryClient): void {
  refreshBoard(client);
  refreshRivalries(client);
  refreshChats(client);
}

/** Keeps the board, the rivalries and their chats current, whichever screen is open. */
export function useCompeteUpdates(): void {
  const client = useQueryClient();
  const { connected } = useRealtime();
  const me = useMe();
  const refreshAll = () => refreshCompete(client);

  useReconnect(refreshAll);
  useRealtimeEvent('crew:changed', refreshAll);
  useRealtimeEvent('board:changed', () => refreshBoard(client));
  useRealtimeEvent('rivalry:standings', ({ rivalryId, standings }) =>
    patchRivalry(client, rivalryId, () => ({ standings })),
  );
  useRealtimeEvent('rivalry:changed', () => {
    refreshRivalries(client);
    refreshChats(client);
  });
  useRealtimeEvent('rivalry:message', (message) => {
    receiveMessage(client, message);
    if (message.author.id !== me.id) refreshRivalries(client);
  });
  // With the socket down, nothing announces what the lifter's own writes have changed.
  useOnDelivered(({ kind }) => {
    if (!connected.current() && ['workout', 'deletion', 'message'].includes(kind)) refreshAll();
  });
}
