import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Store } from '@rackmates/core/premium/plans';
import { z } from 'zod';
import { readSettings } from '../settings';
import { createAppleStore } from './appleStore';
import { createGoogleStore } from './googleStore';
import type { StoreClient } from './storeClient';

/** A store that is left out takes no purchases. */
export type Stores = Partial<Record<Store, StoreClient>>;

const fileHolding = <Content>(what: string, read: (text: string) => Content) =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must be a readable file that holds ${what}`);
      return z.NEVER;
    }
  });

const appleSettings = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: fileHolding('a private key', createPrivateKey),
});

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
});

const googleSettings = z.object({
  PLAY_STORE_PACKAGE: z.string(),
  PLAY_STORE_KEY_FILE: fileHolding('a service account’s key', (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ),
});

/** Each store is optional, but one that is half set up stops the server with what is missing. */
export function connectStores(environment: Record<string, string | undefined>): Stores {
  const readIfBegun = <Schema extends z.ZodObject>(schema: Schema) =>
    Object.keys(schema.shape).some((name) => environment[name])
      ? readSettings(schema, environment)
      : undefined;
  const apple = readIfBegun(appleSettings);
  const google = readIfBegun(googleSettings);
  return {
    apple:
      apple &&
      createAppleStore({
        bundleId: apple.APP_STORE_BUNDLE_ID,
        issuerId: apple.APP_STORE_ISSUER_ID,
        keyId: apple.APP_STORE_KEY_ID,
        privateKey: apple.APP_STORE_KEY_FILE,
        productionUrl: 'https://api.storekit.apple.com',
        sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      }),
    google:
      google &&
      createGoogleStore({
        packageName: google.PLAY_STORE_PACKAGE,
        clientEmail: google.PLAY_STORE_KEY_FILE.client_email,
        privateKey: google.PLAY_STORE_KEY_FILE.private_key,
        tokenUrl: 'https://oauth2.googleapis.com/token',
        apiUrl: 'https://androidpublisher.googleapis.com',
      }),
  };
}
