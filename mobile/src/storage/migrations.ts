import type { KeyValueStore } from '../services/keyValue/keyValue';
import { openDocumentStore, type DocumentStore } from './documentStore';
import { StorageError } from './StorageError';

/** Gives the documents that differ in the next format. */
export type Migration = (stored: Pick<DocumentStore, 'names' | 'read'>) => Promise<Record<string, unknown>>;

/** The first leads from format 1 to format 2. Add one whenever the shape of a stored document changes. */
const MIGRATIONS: Migration[] = [];

/** Each step is one commit, so a kill leaves the data whole in one format or the next. */
export async function openInCurrentFormat(
  keyValue: KeyValueStore,
  accountId: string,
  migrations = MIGRATIONS,
): Promise<DocumentStore> {
  const current = migrations.length + 1;
  const store = await openDocumentStore(keyValue, accountId, current);
  if (store.format() > current) throw new StorageError('newerFormat');
  for (const migrate of migrations.slice(store.format() - 1)) {
    await store.commit(await migrate(store), store.format() + 1);
  }
  return store;
}
