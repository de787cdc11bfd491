import type { RouteContract, RouteInput, RouteReply } from '@rackmates/core/api/contract';
import { create, type AxiosAdapter, type AxiosInstance } from 'axios';
import { toApiError } from './ApiError';

const TIMEOUT_MS = 20_000;

type CallArguments<Route extends RouteContract> = keyof RouteInput<Route> extends never
  ? []
  : [input: RouteInput<Route>];

export interface ApiClient {
  baseUrl: string;
  token: string | null;
  /** For the few requests that are not JSON. Like `call`, it rejects with an `ApiError`. */
  http: AxiosInstance;
  call<Route extends RouteContract>(route: Route, ...input: CallArguments<Route>): Promise<RouteReply<Route>>;
}

interface ApiClientOptions {
  baseUrl: string;
  token?: string | null;
  adapter?: AxiosAdapter;
  onTokenRefused?: () => void;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function createHttp({ baseUrl, token, adapter, onTokenRefused }: ApiClientOptions): AxiosInstance {
  const http = create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    adapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toApiError(cause);
    if (error.status === 401 && token) onTokenRefused?.();
    throw error;
  });
  return http;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  // Created on first use, so that loading axios does not delay the first screen.
  let http: AxiosInstance | undefined;
  const getHttp = () => (http ??= createHttp(options));

  return {
    baseUrl: options.baseUrl,
    token: options.token ?? null,
    get http() {
      return getHttp();
    },
    async call<Route extends RouteContract>(route: Route, ...[input]: CallArguments<Route>) {
      const { params = {}, query, body } = (input ?? {}) as RequestParts;
      const reply = await getHttp().request<RouteReply<Route>>({
        method: route.method,
        url: route.url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
        params: query,
        data: body,
        // Axios would label an empty POST as a form, which the server does not read.
        headers: body === undefined ? { 'Content-Type': false } : {},
      });
      return (route.reply ? reply.data : undefined) as RouteReply<Route>;
    },
  };
}
