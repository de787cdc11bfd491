import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
const readLiveDocuments = () =>
  new Promise<string[]>((resolve) => {
    indexedDB.open('keyval-store').onsuccess = ({ target }) => {
      const transaction = (target as IDBOpenDBRequest).result.transaction('keyval');
      const store = transaction.objectStore('keyval');
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      transaction.oncomplete = () =>
        resolve(values.result.filter((_, place) => String(keys.result[place]).includes('/live@')));
    };
  });

/**
 * A script can reload sooner after a tap than any thumb could kill the app. This waits until the live workout
 * that holds the text is committed, which it is once no older copy is left beside it.
 */
export const storedOnDevice = (page: Page, text: string) =>
  expect.poll(() => page.evaluate(readLiveDocuments)).toEqual([expect.stringContaining(text)]);
