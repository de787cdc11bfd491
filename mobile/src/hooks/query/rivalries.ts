import type { NewRivalry, Rivalry } from '@rackmates/core/rivalries/contract';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { cancelRivalry, createRivalry, fetchRivalries, joinRivalry, leaveRivalry } from '../../api/rivalries';
import { useApi } from '../useApi';
import { patchCached, readAfresh } from './liveCache';

const KEY = ['rivalries'];

/** The list holds each rivalry whole, so any of them opens at once, offline too. */
export function useRivalries() {
  const api = useApi();
  return useQuery({ queryKey: KEY, queryFn: () => fetchRivalries(api) });
}

export const refreshRivalries = (client: QueryClient) => void readAfresh(client, KEY);

export const patchRivalry = (
  client: QueryClient,
  id: string,
  change: (rivalry: Rivalry) => Partial<Rivalry>,
) =>
  void patchCached<Rivalry[]>(client, KEY, (rivalries) =>
    rivalries.map((rivalry) => (rivalry.id === id ? { ...rivalry, ...change(rivalry) } : rivalry)),
  );

export function useCreateRivalry() {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (form: NewRivalry) => createRivalry(api, form),
    onSuccess: () => readAfresh(client, KEY),
  });
}

export function useRivalryAction(rivalryId: string) {
  const api = useApi();
  const client = useQueryClient();
  const calls = { join: joinRivalry, leave: leaveRivalry, cancel: cancelRivalry };
  return useMutation({
    mutationFn: async (action: keyof typeof calls) => calls[action](api, rivalryId),
    // A refusal means that the rivalry has moved on, so it is read again either way.
    onSuccess: () => readAfresh(client, KEY),
    onError: () => refreshRivalries(client),
  });
}
