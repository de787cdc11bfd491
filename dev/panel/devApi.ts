import { createApiClient } from '@rackmates/mobile/src/api/client';
import { readSession } from '@rackmates/mobile/src/storage/savedSession';
import { apiUrl } from '../app/apiUrl';
import { browserSecrets } from '../app/standIns/browserSecrets';

/** The panel's own line to the server, which the network switch does not cut. */
export const devApi = createApiClient({ baseUrl: apiUrl });

/** Whoever is signed in to the app beside the panel. */
export const appSession = () => readSession(browserSecrets);

export async function newestMail(to?: string) {
  const reply = await devApi.http.get<{ to?: string; subject: string; text: string } | null>('/dev/inbox', {
    params: { to },
  });
  return reply.data;
}
