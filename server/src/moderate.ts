import { buildServer } from './buildServer';
import { withoutQuery } from './db/errors';
import { readCommand } from './moderation/command';
import { createProductionServices } from './productionServices';

try {
  const runCommand = readCommand(process.argv.slice(2));
  const server = await buildServer(createProductionServices(process.env));
  console.log(await runCommand(server.context).finally(server.close));
} catch (thrown) {
  const error = withoutQuery(thrown);
  console.error(error instanceof Error ? error.message : String(error));
  process.exitCode = 1;
}
