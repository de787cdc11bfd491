import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import { withoutQuery } from '../db/errors';
import type { Settings } from '../settings';

const SLOW_REQUEST_MS = 500;

/** Logs the route pattern, because a path can identify a user. Fast 2xx requests, mostly heartbeats, log at debug level. */
class RequestLog extends LogController {
  override incomingRequest() {
    return undefined;
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const { method, routeOptions } = request;
    const line = {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    reply.log[line.status >= 400 || line.ms >= SLOW_REQUEST_MS ? 'info' : 'debug'](line, 'request');
  }
}

const withoutAddresses = (text: string) => text.replace(/[\w.+'-]+@[\w-]+(\.[\w-]+)+/g, '[address]');

/** An error's other fields can quote the row or the mail that failed. */
function describeError(thrown: unknown) {
  const cause = withoutQuery(thrown);
  const { name, message, stack = '' } = cause instanceof Error ? cause : new Error(String(cause));
  return { type: name, message: withoutAddresses(message), stack: withoutAddresses(stack) };
}

export const loggingOptions = ({ LOG_LEVEL }: Settings): FastifyServerOptions => ({
  logger: { level: LOG_LEVEL, serializers: { err: describeError } },
  logController: new RequestLog(),
});
