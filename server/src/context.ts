import type { FastifyBaseLogger } from 'fastify';
import type { Stores } from './billing/stores';
import type { PooledDatabase } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Realtime } from './realtime/realtime';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Services {
  settings: Settings;
  /** The only source of the time, in SQL too. */
  clock: { now: () => number };
  mailer: Mailer;
  stores: Stores;
}

/** What the server hands to each feature. */
export interface Context extends Services {
  db: PooledDatabase;
  realtime: Realtime;
  log: FastifyBaseLogger;
}
