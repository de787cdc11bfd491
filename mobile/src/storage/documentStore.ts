import type { KeyValueStore } from '../services/keyValue/keyValue';
import { accountKey, keysUnder, removeKeys } from './accountKeys';
import { manifestKey, readManifest, type Manifest } from './manifest';
import { splitIntoParts } from './parts';
import { StorageError } from './StorageError';

const READ_ATTEMPTS = 3;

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

/**
 * A commit writes its documents under fresh keys and then the manifest that points at them. Whenever the app
 * is killed, the manifest therefore names one whole commit.
 */
export async function openDocumentStore(
  keyValue: KeyValueStore,
  accountId: string,
  formatIfEmpty: number,
): Promise<DocumentStore> {
  const empty: Manifest = { format: formatIfEmpty, generation: 0, documents: {} };
  const storedManifest = async () => (await readManifest(keyValue, accountId)) ?? empty;
  let manifest = await reading(storedManifest);
  let lastGeneration = manifest.generation;
  let isTidy = false;

  const prefix = accountKey(accountId, 'documents/');
  const keyOf = (name: string, generation: number, part: number) => `${prefix}${name}@${generation}.${part}`;
  const keysIn = ({ documents }: Manifest, names = Object.keys(documents)) =>
    names.flatMap((name) => {
      const [generation, parts] = documents[name] ?? [0, 0];
      return Array.from({ length: parts }, (_, part) => keyOf(name, generation, part));
    });

  async function write(documents: Record<string, unknown>, format: number) {
    const next: Manifest = { format, generation: ++lastGeneration, documents: { ...manifest.documents } };
    const writes = Object.entries(documents).flatMap(([name, value]) => {
      const parts = splitIntoParts(JSON.stringify(value));
      next.documents[name] = [next.generation, parts.length];
      return parts.map((text, part) => keyValue.setItem(keyOf(name, next.generation, part), text));
    });
    await Promise.all(writes);
    await keyValue.setItem(manifestKey(accountId), JSON.stringify(next));
    manifest = next;
  }

  /** What killed or failed commits left. A manifest write that reported failure may still have landed. */
  async function findStrays() {
    const inUse = new Set([...keysIn(manifest), ...keysIn(await storedManifest())]);
    return (await keysUnder(keyValue, prefix)).filter((key) => !inUse.has(key));
  }

  async function tidy(replacedKeys: string[]) {
    try {
      await removeKeys(keyValue, isTidy ? replacedKeys : await findStrays());
      isTidy = true;
    } catch {
      isTidy = false;
    }
  }

  return {
    format: () => manifest.format,
    names: () => Object.keys(manifest.documents),
    read: (name) =>
      reading(async () => {
        const keys = keysIn(manifest, [name]);
        if (keys.length === 0) return undefined;
        const found = new Map(await keyValue.multiGet(keys));
        const parts = keys.map((key) => found.get(key));
        if (!parts.every(Boolean)) throw new Error(`A part of ${name} is missing`);
        return JSON.parse(parts.join('')) as unknown;
      }),
    async commit(documents, format = manifest.format) {
      const replacedKeys = keysIn(manifest, Object.keys(documents));
      try {
        await write(documents, format);
      } catch (cause) {
        isTidy = false;
        throw new StorageError('unwritable', cause);
      } finally {
        // Also after a failure, since on a full phone the leftovers may be all that is in the way.
        await tidy(replacedKeys);
      }
    },
  };
}
