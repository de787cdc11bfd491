import { generateKeyPairSync } from 'node:crypto';
import { createAppleStore } from '@rackmates/server/billing/appleStore';
import { createGoogleStore } from '@rackmates/server/billing/googleStore';
import { fastify } from 'fastify';
import { serveAppleApi } from './appleApi';
import { serveGoogleApi } from './googleApi';
import type { Ledger } from './ledger';

const APP_ID = 'app.rackmates.dev';

const apple = {
  bundleId: APP_ID,
  issuerId: 'stand-in-issuer',
  keyId: 'stand-in-key',
  ...generateKeyPairSync('ec', { namedCurve: 'P-256' }),
};
const google = {
  packageName: APP_ID,
  clientEmail: 'server@example.com',
  ...generateKeyPairSync('rsa', { modulusLength: 2048 }),
};

/** Both stores' server APIs on a loopback port, and the server's real clients pointed at them. */
export async function startStoreApis(ledger: Ledger) {
  const outage = { isOn: false };
  const api = fastify({ forceCloseConnections: true });
  api.addHook('onRequest', (_request, reply, next) => (outage.isOn ? void reply.code(503).send() : next()));
  serveAppleApi(api, ledger, apple);
  serveGoogleApi(api, ledger, google);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  return {
    stores: {
      apple: createAppleStore({
        ...apple,
        productionUrl: `${url}/apple/production`,
        sandboxUrl: `${url}/apple/sandbox`,
      }),
      google: createGoogleStore({ ...google, tokenUrl: `${url}/google/token`, apiUrl: `${url}/google` }),
    },
    outage,
    close: () => api.close(),
  };
}
