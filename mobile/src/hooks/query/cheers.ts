import type { Cheer, NewCheer } from '@rackmates/core/crew/contract';
import { POLL_EVERY } from '@rackmates/core/crew/presence';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { sendCheer } from '../../api/cheerDelivery';
import { fetchCheers } from '../../api/crew';
import { useFailureToast } from '../crew/useFailureToast';
import { useIsConnected, useRealtime } from '../crew/useRealtime';
import { useApi } from '../useApi';
import { useServices } from '../useServices';
import { useCrewCache } from './crew';

/** `shownIds` is cached with the cheers, so that a restart replays none in the banner. */
interface ReceivedCheers {
  cheers: Cheer[];
  shownIds: string[];
}

const NONE: ReceivedCheers = { cheers: [], shownIds: [] };

const keys = { all: ['cheers'], workout: (workoutId: string) => ['cheers', workoutId] };

export function useReceivedCheers(workoutId: string, { live }: { live: boolean }) {
  const api = useApi();
  const client = useQueryClient();
  const isConnected = useIsConnected();
  const queryKey = keys.workout(workoutId);
  const { data = NONE } = useQuery({
    queryKey,
    async queryFn() {
      const cheers = await fetchCheers(api, workoutId);
      return { ...NONE, ...client.getQueryData<ReceivedCheers>(queryKey), cheers };
    },
    staleTime: 0,
    refetchOnWindowFocus: true,
    refetchInterval: live && !isConnected && POLL_EVERY,
  });
  return data;
}

export function useCheerCache() {
  const client = useQueryClient();
  const change = (workoutId: string, patch: (known: ReceivedCheers) => Partial<ReceivedCheers>) =>
    client.setQueryData<ReceivedCheers>(keys.workout(workoutId), (known = NONE) => ({
      ...known,
      ...patch(known),
    }));
  return {
    refresh: () => client.invalidateQueries({ queryKey: keys.all }),
    add: (cheer: Cheer) =>
      change(cheer.workoutId, ({ cheers }) => ({
        cheers: [...cheers.filter(({ id }) => id !== cheer.id), cheer],
      })),
    markShown: (workoutId: string) =>
      change(workoutId, ({ cheers }) => ({ shownIds: cheers.map(({ id }) => id) })),
  };
}

export function useSendCheer() {
  const api = useApi();
  const connection = useRealtime();
  const { now } = useServices();
  const crew = useCrewCache();
  const showFailure = useFailureToast();
  return useMutation({
    mutationFn: (cheer: NewCheer) => sendCheer(api, connection, cheer),
    onSuccess: (_, { toUserId }) => void crew.setCheeredAt(toUserId, now()),
    onError(error) {
      showFailure(error);
      void crew.refresh();
    },
  });
}
