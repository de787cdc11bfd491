import type { Refusal, RouteContract, RouteReply, RouteRequest } from '@rackmates/core/api/contract';
import { ApiError } from '@rackmates/mobile/src/api/ApiError';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { ZodError } from 'zod';
import type { Account, World } from './world';

type Caller = { token: string; email: string; account: Account };

type Handler<Route extends RouteContract> = (
  call: RouteRequest<Route> & Caller,
) => Route extends { reply: unknown } ? RouteReply<Route> : void;

export type Serve = <Route extends RouteContract>(route: Route, handler: Handler<Route>) => void;

export const refuse = (status: number, code: string, message: string, field?: string) =>
  new ApiError(status, { code, message, field });

/** What axios rejects with when a server answers with a refusal. */
export const refusedRequest = (config: InternalAxiosRequestConfig, status: number, data: Refusal) =>
  new AxiosError(data.message, undefined, config, null, {
    status,
    statusText: '',
    headers: {},
    config,
    data,
  });

const overTheWire = (value: unknown) => (value === undefined ? '' : JSON.parse(JSON.stringify(value)));

const matchUrl = ({ url }: RouteContract, path = '') =>
  new RegExp(`^${url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(decodeURIComponent(path));

export function createRouter({ sessions, accounts }: World): { serve: Serve; adapter: AxiosAdapter } {
  const handlers = new Map<RouteContract, (call: never) => unknown>();

  function callerOf({ access = 'lifter' }: RouteContract, config: InternalAxiosRequestConfig) {
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const email = sessions.get(token);
    const account = email && accounts.get(email);
    if (access !== 'public' && !email) throw refuse(401, 'signed_out', 'Sign in again to carry on.');
    if (access === 'lifter' && !account) throw refuse(403, 'not_onboarded', 'Finish your profile first.');
    return { token, email, account };
  }

  function answer(config: InternalAxiosRequestConfig) {
    for (const [route, handler] of handlers) {
      const match = route.method === config.method?.toUpperCase() && matchUrl(route, config.url);
      if (!match) continue;
      return handler({
        ...callerOf(route, config),
        params: route.params?.parse({ ...match.groups }),
        query: route.query?.parse(config.params ?? {}),
        body: route.body?.parse(JSON.parse(config.data)),
      } as never);
    }
    throw refuse(404, 'not_found', 'That isn’t here any more.');
  }

  return {
    serve: (route, handler) => void handlers.set(route, handler),
    async adapter(config) {
      try {
        const data = answer(config);
        return {
          status: data === undefined ? 204 : 200,
          statusText: '',
          headers: {},
          config,
          data: overTheWire(data),
        };
      } catch (error) {
        if (error instanceof ApiError) throw refusedRequest(config, error.status ?? 500, error.refusal);
        if (!(error instanceof ZodError)) throw error;
        throw refusedRequest(config, 400, { code: 'invalid', message: error.issues[0]?.message ?? '' });
      }
    },
  };
}
