import { reasonFor } from '../api/ApiError';
import { revokeSession } from '../api/auth';
import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import type { Session, SessionControls, SessionEnding } from '../hooks/session/useSession';
import type { Services } from '../services/services';
import { openQueryCache } from '../storage/queryCache';
import { eraseSession, readSession, saveSession } from '../storage/savedSession';
import { eraseAccount } from '../store/eraseAccount';
import { openAccount } from '../store/openAccount';

async function openSession(services: Services, { token, me, isNew }: Session, onTokenRefused: () => void) {
  const api = createApiClient({ baseUrl: services.apiUrl, adapter: services.http, token, onTokenRefused });
  const account = await openAccount({ services, api, me, isNew });
  const queryClient = createQueryClient();
  const cache = openQueryCache(services.keyValue, me.id);
  return {
    api,
    store: account.store,
    queryClient,
    persister: cache.persister,
    async close() {
      cache.close();
      await account.close();
      queryClient.clear();
    },
  };
}

export type OpenSession = Awaited<ReturnType<typeof openSession>>;

export type SessionState =
  | { status: 'opening' }
  | { status: SessionEnding }
  | { status: 'failed'; reason: string }
  | { status: 'signedIn'; session: OpenSession };

/** Opens and closes accounts one step at a time, so that two are never open together. */
export function createSessionKeeper(services: Services, onChange: (state: SessionState) => void) {
  let current: OpenSession | undefined;
  let lastAccountId: string | undefined;
  let steps = Promise.resolve();

  const inTurn = (step: () => Promise<void>) =>
    (steps = steps
      .then(step)
      .catch((error: unknown) => onChange({ status: 'failed', reason: reasonFor(error) })));

  async function closeCurrent() {
    const closing = current;
    current = undefined;
    await closing?.close();
  }

  async function end(status: SessionEnding) {
    await eraseSession(services.secrets);
    onChange({ status });
    await closeCurrent();
  }

  async function open(session: Session | null) {
    await closeCurrent();
    if (!session) return onChange({ status: 'signedOut' });
    lastAccountId = session.me.id;
    // A refusal can arrive late, for a session that has since been replaced.
    const endIfCurrent = async () => (current?.api.token === session.token ? end('refused') : undefined);
    current = await openSession(services, session, () => void inTurn(endIfCurrent));
    onChange({ status: 'signedIn', session: current });
  }

  const controls: SessionControls = {
    begin: (session) => inTurn(() => saveSession(services.secrets, session).then(() => open(session))),
    signOut: ({ erase = false } = {}) =>
      inTurn(async () => {
        const ending = current;
        await end(erase ? 'erased' : 'signedOut');
        // Deleting an account kills its token, so a refusal may have closed the session already.
        if (erase && lastAccountId) return eraseAccount(services, lastAccountId);
        // Signing out works offline too: the token is gone from this phone either way.
        if (ending) revokeSession(ending.api).catch(() => undefined);
      }),
  };

  return {
    controls,
    resume: () => void inTurn(async () => open(await readSession(services.secrets))),
    suspend: () => void inTurn(closeCurrent),
  };
}
