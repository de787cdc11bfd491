import type { FastifyInstance } from 'fastify';
import { jwtVerify, UnsecuredJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { GRACE, type Ledger, type Sale } from './ledger';

interface AppleApp {
  bundleId: string;
  issuerId: string;
  keyId: string;
  publicKey: KeyObject;
}

const STATUS = { active: 1, expired: 2, held: 3, grace: 4, refunded: 5 };

function statusReply(sale: Sale, status: number, bundleId: string) {
  const inGrace = sale.state === 'grace';
  const transaction = {
    transactionId: sale.proof,
    originalTransactionId: sale.proof,
    bundleId,
    productId: sale.productId,
    type: 'Auto-Renewable Subscription',
    environment: 'Sandbox',
    expiresDate: inGrace ? sale.expiresAt - GRACE : sale.expiresAt,
    appAccountToken: sale.buyerId?.toUpperCase(),
  };
  const renewal = {
    autoRenewStatus: Number(sale.renews),
    gracePeriodExpiresDate: inGrace ? sale.expiresAt : undefined,
  };
  const last = {
    status,
    originalTransactionId: sale.proof,
    signedTransactionInfo: new UnsecuredJWT(transaction).encode(),
    signedRenewalInfo: new UnsecuredJWT(renewal).encode(),
  };
  return { environment: 'Sandbox', bundleId, data: [{ lastTransactions: [last] }] };
}

/** The App Store Server API as it is during review: production refuses, and the sandbox holds every sale. */
export function serveAppleApi(api: FastifyInstance, ledger: Ledger, app: AppleApp): void {
  const isSigned = (authorization = '') =>
    jwtVerify(authorization.replace('Bearer ', ''), app.publicKey, {
      algorithms: ['ES256'],
      issuer: app.issuerId,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ payload, protectedHeader }) => payload.bid === app.bundleId && protectedHeader.kid === app.keyId,
      () => false,
    );

  api.get<{ Params: { environment: string; id: string } }>(
    '/apple/:environment/inApps/v1/subscriptions/:id',
    async ({ params, headers }, reply) => {
      if (params.environment !== 'sandbox' || !(await isSigned(headers.authorization)))
        return reply.code(401).send();
      const sale = ledger.find('apple', params.id);
      if (!sale || sale.state === 'pending') return reply.code(404).send({ errorCode: 4040010 });
      return statusReply(sale, STATUS[sale.state], sale.bundleId ?? app.bundleId);
    },
  );
}
