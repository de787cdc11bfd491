import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { runExpoExport } from './expoExport';

const DEV = join(import.meta.dirname, '../../dev');

/** Exports the dev entry as a production web build. `SKIP_BUILD=1` keeps the last one. */
export default async function buildWebApp() {
  if (process.env.SKIP_BUILD) return;
  await runExpoExport(DEV, ['--platform', 'web']);
}

export async function serveWebApp() {
  const server = createServer(sirv(join(DEV, 'dist'), { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
