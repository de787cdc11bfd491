import { useMutation } from '@tanstack/react-query';
import { befriend, block, unblock, unfriend } from '../../api/crew';
import type { ApiClient } from '../../api/client';
import { useFailureToast } from '../crew/useFailureToast';
import { usePush } from '../crew/usePush';
import { useApi } from '../useApi';
import { useCrewCache } from './crew';
import { useRefreshLifters } from './lifters';
import { usePostCache } from './posts';

/** Reads again all that depends on who is a friend and who is blocked. */
export function useRefreshFriendships() {
  const crew = useCrewCache();
  const posts = usePostCache();
  const refreshLifters = useRefreshLifters();
  return () => Promise.all([crew.refresh(), refreshLifters(), posts.refresh()]);
}

function useFriendshipChange(change: (api: ApiClient, userId: string) => Promise<unknown>) {
  const api = useApi();
  return useMutation({
    mutationFn: (userId: string) => change(api, userId),
    onSuccess: useRefreshFriendships(),
    onError: useFailureToast(),
  });
}

export function useBefriend() {
  const push = usePush();
  return useFriendshipChange(async (api, userId) => {
    await befriend(api, userId);
    // The first moment at which there is someone to hear from.
    void push.register();
  });
}

export const useUnfriend = () => useFriendshipChange(unfriend);
export const useSendBlock = () => useFriendshipChange(block);
export const useUnblock = () => useFriendshipChange(unblock);
