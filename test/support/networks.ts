import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { refusedRequest } from '../memoryRoutes/router';

/** Stands between a phone and the backend. `send` hands the request over, as often as it is called. */
export type Network = (
  send: () => ReturnType<AxiosAdapter>,
  request: InternalAxiosRequestConfig,
) => ReturnType<AxiosAdapter>;

export const working: Network = (send) => send();

export const unreachable: Network = () => Promise.reject(new Error('No reply'));

export const hanging: Network = () => new Promise(() => {});

export const losingReplies: Network = (send, request) => send().then(() => unreachable(send, request));

export const answering =
  (status: number): Network =>
  (_send, request) =>
    Promise.reject(refusedRequest(request, status, { code: 'refused', message: 'That was refused' }));

/** Breaks only the requests whose address or body holds this text. */
export const onlyFor =
  (text: string, broken: Network): Network =>
  (send, request) =>
    (`${request.url} ${request.data}`.includes(text) ? broken : working)(send, request);
