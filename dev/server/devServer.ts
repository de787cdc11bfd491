import { buildServer, type ServedRoute } from '@rackmates/server/buildServer';
import type { Context } from '@rackmates/server/context';
import { scheduleJobs } from '@rackmates/server/jobs';
import type { Mail } from '@rackmates/server/mail/mailer';
import { migrateDatabase } from '@rackmates/server/migrations';
import type { Settings } from '@rackmates/server/settings';
import { devSettings } from './devSettings';
import { createInbox, inboxFeature, type Inbox } from './inbox';
import { createMovableClock, type MovableClock } from './movableClock';
import { rivalryDevFeature } from './rivalryRoutes';
import { startDevStores, type DevStores } from './stores';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  host?: string;
  mediaDir: string;
  settings?: Partial<Settings>;
  /** Tests turn this off, and call `runJobs` after moving the clock. */
  timedJobs?: boolean;
  onMail?: (mail: Mail) => void;
}

export interface DevServer {
  url: string;
  context: Context;
  clock: MovableClock;
  inbox: Inbox;
  devStores: DevStores;
  routes: ServedRoute[];
  socketEvents: string[];
  getOpenApiDocument: () => object;
  /** Runs every periodic job once. */
  runJobs: () => Promise<void>;
  close: () => Promise<void>;
}

/** The real server, migrated and listening, with stand-ins for mail, the stores and the clock. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, host = '127.0.0.1', mediaDir, timedJobs = true, onMail } = options;
  const settings = { ...devSettings(databaseUrl, mediaDir), PORT: port, HOST: host, ...options.settings };
  await migrateDatabase(databaseUrl);
  const clock = createMovableClock();
  const inbox = createInbox(onMail);
  const devStores = await startDevStores(clock);
  const { context, routes, socketEvents, jobs, openApi, listen, close } = await buildServer(
    { settings, clock, mailer: inbox, stores: devStores.stores },
    (built) => [inboxFeature(inbox), devStores.feature(built), rivalryDevFeature(built)],
  );
  const url = await listen();
  const stopJobs = scheduleJobs(timedJobs ? jobs : [], context.log);

  return {
    url,
    context,
    clock,
    inbox,
    devStores,
    routes,
    socketEvents,
    getOpenApiDocument: openApi,
    async runJobs() {
      for (const job of jobs) await job.run();
    },
    async close() {
      await stopJobs();
      await close();
      await devStores.close();
    },
  };
}
