import type { KeyValueStore } from '../services/keyValue/keyValue';
import { accountKey } from './accountKeys';

/** Says which stored values make up an account's data. Replacing it is the one write that changes that data. */
export interface Manifest {
  format: number;
  generation: number;
  documents: Record<string, [generation: number, parts: number]>;
}

export const manifestKey = (accountId: string): string => accountKey(accountId, 'manifest');

export async function readManifest(keyValue: KeyValueStore, accountId: string): Promise<Manifest | null> {
  const text = await keyValue.getItem(manifestKey(accountId));
  return text === null ? null : (JSON.parse(text) as Manifest);
}
