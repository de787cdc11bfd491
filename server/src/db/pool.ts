import { SECOND } from '@rackmates/core/time/spans';
import { Client, Pool, type PoolClient } from 'pg';

const CONNECT_TIMEOUT_MS = 5 * SECOND;

/** A pool that outlives its connections: a lost one neither ends the process nor keeps its slot. */
export function openPool(databaseUrl: string, size: number, onLost: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'rackmates',
    max: size,
    min: size,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Frees the row locks of a process that vanished without closing its connections.
    idle_in_transaction_session_timeout: 30 * SECOND,
    // The default cost is a spinning disk's, and with it a board of 200 friends scans every user.
    options: '-c random_page_cost=1.1 -c jit=off',
  });
  const lent = new WeakSet<PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('error', onLost);
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      if (!lent.has(client)) return;
      onLost(error);
      // Drizzle keeps a client whose BEGIN failed, and the Socket.IO adapter keeps the one it listens on.
      client.release(error);
      client.release = () => undefined;
    });
  });
  return pool;
}

export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
