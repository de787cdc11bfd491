import { MINUTE, SECOND } from '@rackmates/core/time/spans';
import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { callStore } from './storeClient';

export interface ServiceAccount {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Gives the headers for a call to Google Play, and reuses each access token for most of its life. */
export function createGoogleAuth({ clientEmail, privateKey, tokenUrl }: ServiceAccount) {
  let held = { token: '', staleAt: 0 };

  async function requestToken() {
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const grant = grantSchema.parse(await callStore(tokenUrl, { method: 'POST', body }));
    return { token: grant.access_token, staleAt: Date.now() + grant.expires_in * SECOND - MINUTE };
  }

  return async () => {
    if (Date.now() >= held.staleAt) held = await requestToken();
    return { authorization: `Bearer ${held.token}`, 'content-type': 'application/json' };
  };
}
