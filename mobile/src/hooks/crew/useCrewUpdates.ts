import { useOnDelivered } from '../data/queue';
import { useCheerCache } from '../query/cheers';
import { useCrewCache } from '../query/crew';
import { useRefreshFriendships } from '../query/friendships';
import { usePostCache } from '../query/posts';
import { useHeartbeat } from './useHeartbeat';
import { usePushMessages } from './usePushMessages';
import { useRealtimeEvent, useReconnect } from './useRealtime';

/** Keeps the lifter and their crew in touch for as long as they are signed in, whichever screen is open. */
export function useCrewUpdates(): void {
  const crew = useCrewCache();
  const cheers = useCheerCache();
  const posts = usePostCache();
  const refreshFriendships = useRefreshFriendships();

  useHeartbeat();
  usePushMessages();
  useRealtimeEvent('presence:update', ({ userId, presence }) => void crew.setPresence(userId, presence));
  useRealtimeEvent('cheer:received', cheers.add);
  useRealtimeEvent('crew:changed', () => void refreshFriendships());
  useRealtimeEvent('feed:changed', () => void posts.refresh());
  useReconnect(() => void Promise.all([refreshFriendships(), cheers.refresh()]));
  useOnDelivered(({ kind }) => {
    if (kind === 'post' || kind === 'deletion') void posts.refresh();
  });
}
