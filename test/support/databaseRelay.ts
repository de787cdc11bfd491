import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** A loopback port in front of PostgreSQL. To a server behind it, `cut` and `mend` are a stop and a start. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port, user = '', password, database } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const open = new Set<Socket>();
  const relay = createServer({ noDelay: true }, (socket) => {
    open.add(socket);
    pipeline(socket, connect(target), socket, () => open.delete(socket));
  });
  const listen = (on: number) => once(relay.listen(on, '127.0.0.1'), 'listening');

  await listen(0);
  const relayPort = (relay.address() as AddressInfo).port;
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${relayPort}/${database}`,
    cut() {
      relay.close();
      for (const socket of open) socket.destroy();
    },
    mend: () => listen(relayPort),
  };
}
