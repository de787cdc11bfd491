import type { RouteAccess } from '@rackmates/core/api/contract';
import { SECOND } from '@rackmates/core/time/spans';
import type { Context, Services } from './context';
import { databaseOn } from './db/database';
import { openPool } from './db/pool';
import type { Feature } from './feature';
import { createFeatures } from './features';
import { createApp } from './http/createApp';
import { createServe } from './http/serve';
import type { Job } from './jobs';
import type { SocketHandlers } from './realtime/socketEvents';
import { createSocketServer } from './realtime/socketServer';

// One listens, and one sends: a second sender could let an event overtake the one before it.
const ADAPTER_CONNECTIONS = 2;

export interface ServedRoute {
  method: string;
  url: string;
  access: RouteAccess;
}

/** Connects to nothing until `listen`. Migrating, and scheduling the jobs, are left to the entry point. */
export async function buildServer(
  services: Services,
  moreFeatures: (context: Context) => Feature[] = () => [],
) {
  const { DATABASE_URL, DATABASE_POOL_SIZE, HOST, PORT } = services.settings;
  const app = await createApp(services.settings);
  const onLost = (error: Error) => app.log.warn({ err: error }, 'a database connection was lost');
  const pool = openPool(DATABASE_URL, DATABASE_POOL_SIZE, onLost);
  const adapterPool = openPool(DATABASE_URL, ADAPTER_CONNECTIONS, onLost);
  const db = databaseOn(pool);
  const sockets = createSocketServer(app, db);
  const context: Context = { ...services, db, realtime: sockets.realtime, log: app.log };

  const routes: ServedRoute[] = [];
  app.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'HEAD') routes.push({ method: String(method), url, access: config?.access ?? 'public' });
  });
  const socketHandlers: SocketHandlers = {};
  const jobs: Job[] = [{ name: 'drop ended sessions', everyMs: 30 * SECOND, run: sockets.dropEndedSessions }];
  for (const feature of [...createFeatures(context), ...moreFeatures(context)]) {
    await app.register(async (scope) => feature.routes?.(createServe(scope, db), scope));
    Object.assign(socketHandlers, feature.socketEvents);
    jobs.push(...(feature.jobs ?? []));
  }
  await app.ready();

  return {
    context,
    routes,
    socketEvents: Object.keys(socketHandlers),
    jobs,
    openApi: () => app.swagger(),
    /** Resolves to the server's address. */
    listen: async () => {
      sockets.open(adapterPool, socketHandlers);
      // The adapter connects in the background and gives no sign when it has. This waits in line behind it.
      await adapterPool.query('select 1');
      return app.listen({ host: HOST, port: PORT });
    },
    /** Lets the requests in progress finish. */
    close: async () => {
      await Promise.all([app.close(), sockets.close()]);
      await Promise.all([pool.end(), adapterPool.end()]);
    },
  };
}
