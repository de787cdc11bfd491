import type { KeyValueStore } from '../services/keyValue/keyValue';
import { accountKey, keysUnder, removeKeys } from './accountKeys';
import { splitIntoParts } from './parts';
import { StorageError } from './StorageError';

const READ_ATTEMPTS = 3;

type Location = [generation: number, parts: number];

interface Manifest {
  format: number;
  generation: number;
  documents: Record<string, Location>;
}

/** One account's named JSON documents. */
export interface DocumentStore {
  format: () => number;
  names: () => string[];
  /** Undefined only for a document that was never written. */
  read: (name: string) => Promise<unknown>;
  /** Replaces all of these documents or none. One commit may run at a time. */
  commit: (documents: Record<string, unknown>, format?: number) => Promise<void>;
}

async function reading<Value>(read: () => Promise<Value>, attemptsLeft = READ_ATTEMPTS): Promise<Value> {
  try {
    return await read();
  } catch (cause) {
    if (attemptsLeft === 1) throw new StorageError('unreadable', cause);
    return reading(read, attemptsLeft - 1);
  }
}

export const manifestKey = (accountId: string): string => accountKey(accountId, 'manifest');

/**
 * A commit writes its documents under fresh keys and then the manifest that points at them. Whenever the app
 * is killed, the manifest therefore names one whole commit.
 */
export async function openDocumentStore(
  keyValue: KeyValueStore,
  accountId: string,
  formatIfEmpty: number,
): Promise<DocumentStore> {
  const prefix = accountKey(accountId, 'documents/');
  const keyOf = (name: string, generation: number, part: number) => `${prefix}${name}@${generation}.${part}`;

  let manifest = await reading(async (): Promise<Manifest> => {
    const text = await keyValue.getItem(manifestKey(accountId));
    return text === null
      ? { format: formatIfEmpty, generation: 0, documents: {} }
      : (JSON.parse(text) as Manifest);
  });
  let nextGeneration = manifest.generation + 1;
  let mayHoldStrays = true;

  function keysOf(name: string) {
    const [generation, parts] = manifest.documents[name] ?? [0, 0];
    return Array.from({ length: parts }, (_, part) => keyOf(name, generation, part));
  }

  async function findStrays() {
    const inUse = new Set(Object.keys(manifest.documents).flatMap(keysOf));
    return (await keysUnder(keyValue, prefix)).filter((key) => !inUse.has(key));
  }

  async function writeParts(documents: Record<string, unknown>, generation: number) {
    const locations: Manifest['documents'] = {};
    const writes = Object.entries(documents).flatMap(([name, value]) => {
      const parts = splitIntoParts(JSON.stringify(value));
      locations[name] = [generation, parts.length];
      return parts.map((text, part) => keyValue.setItem(keyOf(name, generation, part), text));
    });
    // A retry reuses these keys, so none of this attempt's writes may still be under way when it fails.
    await Promise.allSettled(writes);
    await Promise.all(writes);
    return locations;
  }

  return {
    format: () => manifest.format,
    names: () => Object.keys(manifest.documents),
    read: (name) =>
      reading(async () => {
        const keys = keysOf(name);
        if (keys.length === 0) return undefined;
        const found = new Map(await keyValue.multiGet(keys));
        const parts = keys.map((key) => found.get(key));
        if (!parts.every(Boolean)) throw new Error(`A part of ${name} is missing`);
        return JSON.parse(parts.join('')) as unknown;
      }),
    async commit(documents, format = manifest.format) {
      const needsSweep = mayHoldStrays;
      mayHoldStrays = true;
      const replaced = Object.keys(documents).flatMap(keysOf);
      const written = await writeParts(documents, nextGeneration);
      // A manifest write that reports failure may still have landed, so its generation is spent either way.
      const next = { format, generation: nextGeneration++, documents: { ...manifest.documents, ...written } };
      await keyValue.setItem(manifestKey(accountId), JSON.stringify(next));
      manifest = next;
      try {
        await removeKeys(keyValue, needsSweep ? await findStrays() : replaced);
        mayHoldStrays = false;
      } catch {
        // The commit stands, and the next one sweeps up.
      }
    },
  };
}
