import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchBlocked, fetchLifter, matchContacts, searchLifters } from '../../api/crew';
import { useApi } from '../useApi';
import { useServices } from '../useServices';

const keys = {
  all: ['lifters'],
  search: (handle: string) => ['lifters', 'search', handle],
  card: (userId: string) => ['lifters', 'card', userId],
  blocked: ['lifters', 'blocked'],
};

export function useLifterSearch(handle: string) {
  const api = useApi();
  return useQuery({
    queryKey: keys.search(handle),
    queryFn: () => searchLifters(api, handle),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useLifterCard(userId: string) {
  const api = useApi();
  return useQuery({ queryKey: keys.card(userId), queryFn: () => fetchLifter(api, userId), staleTime: 0 });
}

export function useBlockedPeople() {
  const api = useApi();
  return useQuery({ queryKey: keys.blocked, queryFn: () => fetchBlocked(api), staleTime: 0 });
}

/** A mutation, so that contacts are read only on a tap and never cached. Its data is null when they are denied. */
export function useContactMatches() {
  const api = useApi();
  const { contacts } = useServices();
  return useMutation({
    async mutationFn() {
      const hashes = await contacts.emailHashes();
      return hashes && matchContacts(api, hashes);
    },
  });
}

export function useRefreshLifters() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: keys.all });
}
