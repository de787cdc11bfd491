import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import { withoutQuery } from '../db/errors';
import type { Settings } from '../settings';

/** One line a request, with the route's pattern: a real path or query can name a person. */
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
    reply.log.info(line, 'request');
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
