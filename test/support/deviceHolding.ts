import type { BrowserContext } from '@playwright/test';
import type { LoggedWorkout } from '@rackmates/dev/sampleCrew/training';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import { importsTaken } from '@rackmates/mobile/src/store/queue/importsSlice';
import { importTraining } from './lifting';
import { createPhone, type Phone } from './phone';

/** Runs in the page, and writes where idb-keyval reads. */
const fillIndexedDb = (values: [string, string][]) =>
  new Promise((resolve, reject) => {
    const opening = indexedDB.open('keyval-store');
    opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
    opening.onerror = reject;
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('keyval', 'readwrite');
      for (const [key, value] of values) transaction.objectStore('keyval').put(value, key);
      transaction.oncomplete = () => resolve(null);
      transaction.onabort = reject;
    };
  });

/** A `beforeLoad` that gives a browser the storage that the app's own code leaves on a phone used in this way. */
export async function deviceAfter(lifter: SignedUp, act: (phone: Phone) => unknown) {
  const phone = createPhone({});
  await phone.launch(lifter, { isNew: true });
  await act(phone);
  await phone.saved();
  phone.kill();

  return async (context: BrowserContext) => {
    const page = await context.newPage();
    await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/');
    await page.evaluate(fillIndexedDb, [...phone.storage.values]);
    await page.close();
  };
}

/** A phone that holds this training and has nothing left to send or restore. The server is not told of it. */
export const deviceHolding = (lifter: SignedUp, training: LoggedWorkout[]) =>
  deviceAfter(lifter, async (phone) => {
    await importTraining(phone, training);
    phone.dispatch(importsTaken(phone.state.imports));
  });
