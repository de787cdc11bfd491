import { expoEnvironment } from '@rackmates/dev/server/expoEnvironment';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const DEV = join(import.meta.dirname, '../../dev');

/** Exports the dev entry as a production web build. `SKIP_BUILD=1` keeps the last one. */
export default async function buildWebApp() {
  if (process.env.SKIP_BUILD) return;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV,
    env: expoEnvironment,
  });
}

export async function serveWebApp() {
  const server = createServer(sirv(join(DEV, 'dist'), { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
