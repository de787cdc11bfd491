import { signUp, type SignedUp } from '@rackmates/dev/server/signUp';
import type { Services } from '@rackmates/mobile/src/services/services';
import { test as base } from 'vitest';
import { createPhone, type Phone } from './phone';
import { startTestServer, type TestServer } from './testServer';

interface Fixtures {
  server: TestServer;
  lifter: SignedUp;
  /** A phone on which the app has never run. */
  newPhone: (services?: Partial<Services>) => Phone;
  /** The phone on which the lifter signed up. */
  phone: Phone;
  /** Another phone, signed in and in step with the server. */
  addPhone: () => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  lifter: async ({ server }, provide) => provide(await signUp(server)),
  async newPhone({ server }, provide) {
    const phones: Phone[] = [];
    await provide((services) => {
      const phone = createPhone(server, services);
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) phone.kill();
  },
  async phone({ newPhone, lifter }, provide) {
    const phone = newPhone();
    await phone.launch(lifter, { isNew: true });
    await provide(phone);
  },
  addPhone: ({ newPhone, lifter }, provide) =>
    provide(async () => {
      const phone = newPhone();
      await phone.launch(lifter);
      await phone.sync();
      return phone;
    }),
});
