import { openInCurrentFormat, type Migration } from '@rackmates/mobile/src/storage/migrations';
import { expect, test } from 'vitest';
import { breakDown, createMemoryKeyValue } from '../support/memoryKeyValue';

const ACCOUNT = 'an-account';

type Storage = ReturnType<typeof createMemoryKeyValue>;

async function storageHolding(documents: Record<string, unknown>) {
  const storage = createMemoryKeyValue();
  await (await openInCurrentFormat(storage, ACCOUNT)).commit(documents);
  return storage;
}

async function contentsOf(storage: Storage, migrations?: Migration[]) {
  const store = await openInCurrentFormat(storage, ACCOUNT, migrations);
  return Object.fromEntries(
    await Promise.all(store.names().map(async (name) => [name, await store.read(name)])),
  );
}

/** The storage as a kill would leave it before each write that `act` makes, and after the last. */
async function atEveryKill(storage: Storage, act: () => Promise<unknown>) {
  const moments: Storage[] = [];
  storage.beforeWrite = () => void moments.push(createMemoryKeyValue(new Map(storage.values)));
  await act();
  return [...moments, storage];
}

const doubling: Migration = async ({ names, read }) =>
  Object.fromEntries(await Promise.all(names().map(async (name) => [name, 2 * Number(await read(name))])));

test('a kill between any two writes leaves the old commit or the new one, whole', async () => {
  const storage = await storageHolding({ live: 1, queue: 1 });
  const store = await openInCurrentFormat(storage, ACCOUNT);
  const moments = await atEveryKill(storage, () => store.commit({ live: 2, queue: 2 }));
  const found = await Promise.all(moments.map((moment) => contentsOf(moment)));
  expect([...new Set(found.map(({ live, queue }) => `${live}${queue}`))]).toEqual(['11', '22']);
});

test('what a killed commit left behind is swept up by the next', async () => {
  const storage = await storageHolding({ live: 1, queue: 1 });
  const keysInUse = storage.values.size;
  const store = await openInCurrentFormat(storage, ACCOUNT);
  for (const moment of await atEveryKill(storage, () => store.commit({ queue: 2 }))) {
    await (await openInCurrentFormat(moment, ACCOUNT)).commit({ live: 3 });
    expect(moment.values.size).toBe(keysInUse);
  }
});

test('a commit that fills the phone gives its room back', async () => {
  const storage = await storageHolding({ live: 1 });
  const before = new Map(storage.values);
  storage.beforeWrite = (_key, value) => void (value && storage.values.size > before.size && breakDown());
  const store = await openInCurrentFormat(storage, ACCOUNT);
  await expect(store.commit({ live: 2, queue: 2 })).rejects.toThrow('Free up some space');
  expect(storage.values).toEqual(before);
});

test('a document far over the cap on one value comes back whole, emoji too', async () => {
  const notes = '💪'.repeat(1_000_000) + '重'.repeat(1_000_000);
  expect((await contentsOf(await storageHolding({ notes }))).notes === notes).toBe(true);
});

test('older data goes through each migration exactly once, wherever a kill falls', async () => {
  const storage = await storageHolding({ live: 1, queue: 10 });
  const migrations = [doubling, doubling];
  for (const moment of await atEveryKill(storage, () => openInCurrentFormat(storage, ACCOUNT, migrations))) {
    expect(await contentsOf(moment, migrations)).toEqual({ live: 4, queue: 40 });
  }
});

test('data from a newer version is refused and left untouched', async () => {
  const storage = await storageHolding({ live: 1 });
  await openInCurrentFormat(storage, ACCOUNT, [doubling]);
  const before = new Map(storage.values);
  await expect(openInCurrentFormat(storage, ACCOUNT)).rejects.toThrow('Update the app');
  expect(storage.values).toEqual(before);
});

test('a document with a part missing is an error, never an empty one', async () => {
  const storage = await storageHolding({ live: 1 });
  for (const key of storage.values.keys()) if (key.includes('live')) storage.values.delete(key);
  await expect(contentsOf(storage)).rejects.toThrow('could not be read');
});
