import type { KeyValueStore } from '../services/keyValue/keyValue';
import { openInCurrentFormat } from './migrations';

/** A stored value: its name, and the way to and from its JSON form. */
export interface StoredDocument<Value> {
  name: string;
  pack(value: Value): unknown;
  unpack(json: unknown): Value;
}

export type Contents = readonly [document: StoredDocument<unknown>, value: unknown];

export interface Disk {
  read: <Value>(document: StoredDocument<Value>) => Promise<Value | undefined>;
  /** Commits those values that are not the very objects last read or written. */
  write: (contents: Contents[]) => Promise<void>;
}

export const plainDocument = <Value>(name: string): StoredDocument<Value> => ({
  name,
  pack: (value) => value,
  unpack: (json) => json as Value,
});

/** A long list, stored as rows without field names. */
export const listDocument = <Item, Row>(
  name: string,
  toRow: (item: Item) => Row,
  fromRow: (row: Row) => Item,
): StoredDocument<Item[]> => ({
  name,
  pack: (items) => items.map(toRow),
  unpack: (json) => (json as Row[]).map(fromRow),
});

export async function openDisk(keyValue: KeyValueStore, accountId: string): Promise<Disk> {
  const store = await openInCurrentFormat(keyValue, accountId);
  const stored = new Map<string, unknown>();
  const reads = new Map<string, Promise<unknown>>();

  async function readOnce(document: StoredDocument<unknown>) {
    try {
      const json = await store.read(document.name);
      stored.set(document.name, json === undefined ? undefined : document.unpack(json));
    } finally {
      reads.delete(document.name);
    }
  }

  return {
    async read<Value>(document: StoredDocument<Value>) {
      const { name } = document;
      if (!stored.has(name) && !reads.has(name)) reads.set(name, readOnce(document));
      await reads.get(name);
      return stored.get(name) as Value | undefined;
    },
    async write(contents) {
      const changed = contents.filter(([{ name }, value]) => stored.get(name) !== value);
      if (changed.length === 0) return;
      await store.commit(
        Object.fromEntries(changed.map(([document, value]) => [document.name, document.pack(value)])),
      );
      for (const [{ name }, value] of changed) stored.set(name, value);
    },
  };
}
