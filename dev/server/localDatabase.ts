import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { withConnection } from '@rackmates/server/db/pool';
import { DatabaseError, escapeIdentifier, type Client } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE = '3D000';
const DATABASE_IN_URL = /^(\w+:\/\/[^/?]*)\/?([^?]*)/;

/** `DATABASE_URL`, or else the local server as psql would reach it: its socket, and the user's own role. */
export function configuredDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile();
  const environment: NodeJS.Dict<string> = process.env;
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = environment;
  if (DATABASE_URL) return DATABASE_URL;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const address = {
    host: PGHOST ?? socketFolder ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  };
  return `postgres:///rackmates?${new URLSearchParams(address).toString()}`;
}

/** The address of another database on the same server. */
export const urlOfDatabase = (name: string): string =>
  configuredDatabaseUrl().replace(DATABASE_IN_URL, `$1/${name}`);

function adviceOn(error: unknown): string {
  const role = userInfo().username;
  if (!(error instanceof DatabaseError)) {
    return 'PostgreSQL cannot be reached. Start it (`sudo service postgresql start`, or `brew services start postgresql`)';
  }
  const remedy = error.code?.startsWith('28')
    ? `Give yourself a role (\`sudo -u postgres createuser --createdb ${role}\`)`
    : `Let your role create databases (\`sudo -u postgres psql -c 'alter role "${role}" createdb'\`)`;
  return `PostgreSQL refused: ${error.message}.\n${remedy}`;
}

function explain(error: unknown): never {
  const otherwise =
    'or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/rackmates in the environment or in .env.';
  throw new Error(`${adviceOn(error)},\n${otherwise}`, { cause: error });
}

/** For creating and dropping databases. */
export const onDatabaseServer = <Result>(work: (client: Client) => Promise<Result>): Promise<Result> =>
  withConnection(urlOfDatabase('postgres'), work);

/** Throws an error that says what to do when PostgreSQL is unreachable or refuses. */
export const checkDatabaseServer = () =>
  onDatabaseServer((client) => client.query('select 1')).catch(explain);

/** The development database's address. Creates it if it is missing, or throws an error that says what to do. */
export async function prepareDevDatabase(): Promise<string> {
  const url = configuredDatabaseUrl();
  try {
    await withConnection(url, (client) => client.query('select 1'));
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE)) explain(error);
    const name = decodeURIComponent(DATABASE_IN_URL.exec(url)?.[2] ?? '');
    await onDatabaseServer((client) => client.query(`create database ${escapeIdentifier(name)}`)).catch(
      explain,
    );
  }
  return url;
}
