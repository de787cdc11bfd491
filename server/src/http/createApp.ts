import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE } from '@rackmates/core/time/spans';
import { fastify, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Settings } from '../settings';
import { loggingOptions } from './logging';
import { notFound, tooManyRequests } from './Refused';
import { toRefused } from './toRefused';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_CALLERS_COUNTED = 50_000;

function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, refusal } = toRefused(error, request.log);
  if (refusal.retryAfterSeconds) reply.header('Retry-After', refusal.retryAfterSeconds);
  reply.code(status).send(refusal);
}

/** Fastify with all that every route shares, and no routes yet. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    ...loggingOptions(settings),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE,
    frameworkErrors: refuse,
  });
  app.setValidatorCompiler(validatorCompiler);
  // `schema.parse` strips fields that the contract omits. The provider's serializer uses `encode`, which is slower.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (payload) =>
        JSON.stringify(schema.parse(payload)),
  );
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound('There is no such route.'), request, reply));
  app.decorateRequest('session');
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!reply.hasHeader('Cache-Control')) reply.header('Cache-Control', 'no-store');
    // Or else a shutdown would wait for the phone to hang up.
    if (!app.server.listening) reply.header('Connection', 'close');
    done();
  });

  await app.register(helmet);
  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    cache: MAX_CALLERS_COUNTED,
    keyGenerator: (request) => request.session?.email ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rackmates', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  return app;
}
