import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDevServer, type DevServer } from '@rackmates/dev/server/devServer';
import type { Settings } from '@rackmates/server/settings';
import { createTestDatabase } from './testDatabase';

export interface TestServer extends DevServer {
  databaseUrl: string;
  mediaDir: string;
  /** A second server that shares only the database and the media folder, as another process would. */
  startPeer: (settings?: Partial<Settings>) => Promise<DevServer>;
}

/** The real server on a database of its own. `close` also closes its peers and drops the data. */
export async function startTestServer(settings: Partial<Settings> = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'rackmates-media-'));
  const running = new Set<DevServer>();

  async function start(own: Partial<Settings> = {}): Promise<DevServer> {
    const server = await startDevServer({
      databaseUrl: database.url,
      port: 0,
      mediaDir,
      timedJobs: false,
      settings: { DATABASE_POOL_SIZE: 5, REQUESTS_PER_MINUTE: 1_000_000, ...settings, ...own },
    });
    running.add(server);
    return {
      ...server,
      async close() {
        if (running.delete(server)) await server.close();
      },
    };
  }

  const first = await start();
  return {
    ...first,
    databaseUrl: database.url,
    mediaDir,
    async startPeer(own) {
      const peer = await start(own);
      peer.clock.set(first.clock.now());
      return peer;
    },
    async close() {
      await Promise.all([...running].map((server) => server.close()));
      await database.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
