import {
  crewRoutes,
  MAX_CONTACTS_PER_MATCH,
  type Heartbeat,
  type NewCheer,
  type Person,
} from '@rackmates/core/crew/contract';
import type { ApiClient } from './client';
import { unlessGone } from './unlessGone';

export const fetchCrew = (api: ApiClient) => api.call(crewRoutes.crew);

export const searchLifters = async (api: ApiClient, handle: string) =>
  (await api.call(crewRoutes.search, { query: { handle } })).people;

export async function matchContacts(api: ApiClient, allHashes: string[]): Promise<Person[]> {
  const people: Person[] = [];
  for (let start = 0; start < allHashes.length; start += MAX_CONTACTS_PER_MATCH) {
    const hashes = allHashes.slice(start, start + MAX_CONTACTS_PER_MATCH);
    people.push(...(await api.call(crewRoutes.matchContacts, { body: { hashes } })).people);
  }
  return people;
}

export const fetchLifter = (api: ApiClient, userId: string) =>
  unlessGone(api.call(crewRoutes.lifter, { params: { userId } }));

export const befriend = (api: ApiClient, userId: string) =>
  api.call(crewRoutes.befriend, { params: { userId } });

export const unfriend = (api: ApiClient, userId: string) =>
  api.call(crewRoutes.unfriend, { params: { userId } });

export const fetchBlocked = async (api: ApiClient) => (await api.call(crewRoutes.blocked)).people;

export const block = (api: ApiClient, userId: string) => api.call(crewRoutes.block, { params: { userId } });

export const unblock = (api: ApiClient, userId: string) =>
  api.call(crewRoutes.unblock, { params: { userId } });

export const sendHeartbeat = (api: ApiClient, body: Heartbeat) => api.call(crewRoutes.heartbeat, { body });

export const postCheer = (api: ApiClient, body: NewCheer) => api.call(crewRoutes.cheer, { body });

export const fetchCheers = async (api: ApiClient, workoutId: string) =>
  (await api.call(crewRoutes.cheers, { query: { workoutId } })).cheers;
