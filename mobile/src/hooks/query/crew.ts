import { CHEER_COOLDOWN } from '@rackmates/core/crew/cheers';
import type { Presence } from '@rackmates/core/crew/contract';
import { POLL_EVERY } from '@rackmates/core/crew/presence';
import { MINUTE } from '@rackmates/core/time/spans';
import type { Lifter } from '@rackmates/core/users/contract';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchCrew } from '../../api/crew';
import { useIsConnected } from '../crew/useRealtime';
import { useApi } from '../useApi';
import { useServices } from '../useServices';

/** A friend's live workout, with its times on this phone's clock. */
export interface Training extends Omit<Presence, 'elapsedMs'> {
  userId: string;
  startedAt: number;
  cheeredAt: number | null;
}

export interface Crew {
  friends: Lifter[];
  training: Training[];
  incoming: Lifter[];
  outgoing: Lifter[];
}

function useCrewOptions() {
  const api = useApi();
  const { now } = useServices();
  return queryOptions({
    queryKey: ['crew'],
    staleTime: 0,
    async queryFn(): Promise<Crew> {
      const crew = await fetchCrew(api);
      const training = crew.training.map(({ elapsedMs, cheerWaitMs, ...rest }) => ({
        ...rest,
        startedAt: now() - elapsedMs,
        cheeredAt: cheerWaitMs > 0 ? now() + cheerWaitMs - CHEER_COOLDOWN : null,
      }));
      return { ...crew, training };
    },
  });
}

/** For a screen: read afresh each time it comes into view, and polled while the socket is down. */
export const useCrew = () =>
  useQuery({
    ...useCrewOptions(),
    subscribed: useIsFocused(),
    refetchInterval: useIsConnected() ? MINUTE : POLL_EVERY,
  });

export const useFriends = () => useQuery({ ...useCrewOptions(), select: (crew) => crew.friends });

/** Waits for the socket, so that the tab bar sends no request at launch. */
export const useRequestCount = () =>
  useQuery({ ...useCrewOptions(), enabled: useIsConnected(), select: (crew) => crew.incoming.length });

export function useCrewCache() {
  const client = useQueryClient();
  const options = useCrewOptions();
  const { queryKey } = options;
  const { now } = useServices();

  async function changeTraining(change: (training: Training[]) => Training[]) {
    const apply = () =>
      client.setQueryData(queryKey, (crew) => crew && { ...crew, training: change(crew.training) });
    apply();
    if (client.isFetching({ queryKey }) === 0) return;
    // A reply already on its way may be older than this change.
    await client.prefetchQuery(options);
    apply();
  }

  return {
    refresh: () => client.invalidateQueries({ queryKey }),
    setPresence: (userId: string, presence: Presence | null) =>
      changeTraining((training) => {
        const others = training.filter((friend) => friend.userId !== userId);
        if (!presence) return others;
        const { elapsedMs, ...shown } = presence;
        const known = training.find(
          (friend) => friend.userId === userId && friend.workoutId === shown.workoutId,
        );
        return known
          ? training.map((friend) => (friend === known ? { ...friend, ...shown } : friend))
          : [...others, { ...shown, userId, startedAt: now() - elapsedMs, cheeredAt: null }];
      }),
    setCheeredAt: (userId: string, cheeredAt: number) =>
      changeTraining((training) =>
        training.map((friend) => (friend.userId === userId ? { ...friend, cheeredAt } : friend)),
      ),
  };
}
