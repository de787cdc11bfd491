import type { z } from 'zod';

/** Who may call a route: anyone, a session that has yet to finish onboarding, or an onboarded lifter. */
export type RouteAccess = 'public' | 'session' | 'lifter';

/** One HTTP route, as both the server and the app see it. Without a `reply` it answers 204. */
export interface RouteContract {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: `/${string}`;
  summary: string;
  /** Defaults to `lifter`. */
  access?: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller hands in. */
export type RouteInput<Route extends RouteContract> = {
  -readonly [Part in keyof Route & RequestPart]: z.input<Route[Part]>;
};

/** What a handler receives, once validated. */
export type RouteRequest<Route extends RouteContract> = {
  [Part in keyof Route & RequestPart]: z.output<Route[Part]>;
};

export type RouteReply<Route extends RouteContract> = Route extends { reply: infer Reply }
  ? z.output<Reply>
  : undefined;

export const defineRoutes = <const Routes extends Record<string, RouteContract>>(routes: Routes) => routes;

/** The body of every refusal. `message` is worded for a lifter; `field` names the form field at fault. */
export interface Refusal {
  code: string;
  message: string;
  field?: string;
  retryAfterSeconds?: number;
}
