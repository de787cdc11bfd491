import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { buildServer } from '@rackmates/server/buildServer';
import { format, resolveConfig } from 'prettier';
import { devSettings } from '../server/devSettings';
import { createInbox } from '../server/inbox';
import { configuredDatabaseUrl } from '../server/localDatabase';

const FILE = 'docs/openapi.json';

/** Describes the production routes. The server is built but never started, so no database is needed. */
async function writeOpenApi() {
  const server = await buildServer({
    settings: devSettings(configuredDatabaseUrl(), tmpdir()),
    clock: Date,
    mailer: createInbox(),
    stores: {},
  });
  const style = await resolveConfig(FILE);
  await writeFile(FILE, await format(JSON.stringify(server.openApi()), { ...style, filepath: FILE }));
  await server.close();
  console.log(`Wrote ${server.routes.length} routes to ${FILE}`);
}

void writeOpenApi();
