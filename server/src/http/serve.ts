import type { RouteAccess, RouteContract, RouteReply, RouteRequest } from '@rackmates/core/api/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findSession, type Session } from '../auth/sessions';
import type { Database } from '../db/database';
import type { User } from '../users/tables';
import { Refused, signedOut } from './Refused';

declare module 'fastify' {
  interface FastifyRequest {
    session?: Session;
  }
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
}

type Caller<Route> = Route extends { access: 'public' }
  ? unknown
  : Route extends { access: 'session' }
    ? { session: Session }
    : { session: Session; user: User };

type Call<Route extends RouteContract> = RouteRequest<Route> &
  Caller<Route> & { request: FastifyRequest; reply: FastifyReply };

/** A route without a JSON reply answers 204, unless its handler awaits `reply.send` itself. */
type Answer<Route extends RouteContract> = Route extends { reply: unknown } ? RouteReply<Route> : void;

interface RouteLimits {
  bodyLimit?: number;
  /** Calls a minute for one lifter, in place of the allowance that all other routes share. */
  perMinute?: number;
}

export type Serve = <Route extends RouteContract>(
  route: Route,
  handler: (call: Call<Route>) => Answer<Route> | Promise<Answer<Route>>,
  limits?: RouteLimits,
) => void;

const refusalSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    retryAfterSeconds: z.number().optional(),
  })
  .meta({ id: 'Refusal', description: 'A refusal, worded for a lifter' });

const schemaOf = ({ summary, access, params, query, body, reply }: RouteContract) => ({
  summary,
  security: access === 'public' ? [] : [{ session: [] }],
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  response: { ...(reply ? { 200: reply } : { 204: z.null().describe('Done') }), '4xx': refusalSchema },
});

function refuseCaller(access: RouteAccess, session: Session | undefined): Refused | null {
  if (access === 'public') return null;
  if (!session) return signedOut();
  if (access === 'session' || session.user) return null;
  return new Refused(403, { code: 'not_onboarded', message: 'Finish setting up your profile first.' });
}

export const createServe =
  (app: FastifyInstance, db: Database): Serve =>
  (route, handler, { bodyLimit, perMinute } = {}) => {
    const { method, url, access = 'lifter' } = route;
    app.route({
      method,
      url,
      bodyLimit,
      schema: schemaOf(route),
      config: { access, rateLimit: perMinute ? { max: perMinute } : undefined },
      // The rate limit runs between these two hooks: it knows the caller, and counts those who are turned away.
      async onRequest(request) {
        const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        if (token && access !== 'public') request.session = await findSession(db, token);
      },
      preParsing: (request, _reply, _payload, done) => done(refuseCaller(access, request.session)),
      async handler(request, reply) {
        const { params, query, body, session } = request;
        const call = { params, query, body, session, user: session?.user, request, reply };
        // Fastify has checked each part against the route's own schemas, which its types cannot follow.
        const answer = await handler(call as unknown as Parameters<typeof handler>[0]);
        if (route.reply) return answer;
        return reply.raw.headersSent ? reply : reply.code(204).send();
      },
    });
  };
