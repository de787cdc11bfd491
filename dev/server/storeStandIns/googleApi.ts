import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { randomUUID, type KeyObject } from 'node:crypto';
import type { Ledger, Sale } from './ledger';

interface GoogleApp {
  packageName: string;
  clientEmail: string;
  publicKey: KeyObject;
}

const STATES: Record<Sale['state'], string> = {
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  pending: 'PENDING',
  held: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function purchaseReply({ state, renews, acknowledged, buyerId, replaces, productId, expiresAt }: Sale) {
  const expiryTime = state === 'pending' ? undefined : new Date(expiresAt).toISOString();
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state === 'active' && !renews ? 'CANCELED' : STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: buyerId ? { obfuscatedExternalAccountId: buyerId } : undefined,
    linkedPurchaseToken: replaces,
    testPurchase: {},
    // Google leaves out a field that is false.
    lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: renews || undefined } }],
  };
}

/** Google's token endpoint, and the two calls of the Play Developer API that the server makes. */
export function serveGoogleApi(api: FastifyInstance, ledger: Ledger, app: GoogleApp): void {
  const accessToken = randomUUID();
  const purchases = `/google/androidpublisher/v3/applications/${app.packageName}/purchases`;
  const onRequest = ({ headers }: FastifyRequest, reply: FastifyReply, next: () => void) =>
    headers.authorization === `Bearer ${accessToken}` ? next() : void reply.code(401).send();

  api.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body.toString()))),
  );

  api.post<{ Body: { grant_type: string; assertion: string } }>('/google/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, app.publicKey, {
      algorithms: ['RS256'],
      issuer: app.clientEmail,
      audience: `${api.listeningOrigin}/google/token`,
      requiredClaims: ['iat', 'exp'],
    });
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isGranted ? { access_token: accessToken, expires_in: 3599 } : reply.code(400).send();
  });

  api.get<{ Params: { token: string } }>(
    `${purchases}/subscriptionsv2/tokens/:token`,
    { onRequest },
    ({ params }, reply) => {
      const sale = ledger.find('google', params.token);
      return reply.code(sale ? 200 : 400).send(sale && purchaseReply(sale));
    },
  );

  api.post<{ Params: { productId: string; call: string } }>(
    `${purchases}/subscriptions/:productId/tokens/:call`,
    { onRequest },
    ({ params }, reply) => {
      const [token = '', verb] = params.call.split(':');
      const sale = ledger.find('google', token);
      if (verb !== 'acknowledge' || sale?.productId !== params.productId || sale.state === 'pending') {
        return reply.code(400).send();
      }
      sale.acknowledged = true;
      return reply.code(204).send();
    },
  );
}
