import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { SECOND } from '@rackmates/core/time/spans';
import { buildServer } from './buildServer';
import { scheduleJobs } from './jobs';
import { migrateDatabase } from './migrations';
import { createProductionServices } from './productionServices';
import type { Settings } from './settings';

const SHUTDOWN_GRACE_MS = 20 * SECOND;

function reasonFor(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(reasonFor).join('; ');
  return error instanceof Error ? error.message : String(error);
}

const blame = (setting: keyof Settings) => (cause: unknown) => {
  throw new Error(`${setting} cannot be used: ${reasonFor(cause)}`, { cause });
};

async function prepareFolder(path: string) {
  await mkdir(path, { recursive: true });
  await access(path, constants.W_OK);
}

async function runUntilSignalled() {
  const server = await buildServer(createProductionServices(process.env));
  const { settings } = server.context;
  await prepareFolder(settings.MEDIA_DIR).catch(blame('MEDIA_DIR'));
  await migrateDatabase(settings.DATABASE_URL).catch(blame('DATABASE_URL'));
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.listen();
  const stopJobs = scheduleJobs(server.jobs, server.context.log);

  await signalled;
  server.context.log.info('shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS).unref();
  await stopJobs();
  await server.close();
}

try {
  await runUntilSignalled();
} catch (error) {
  console.error(`Rackmates cannot run. ${reasonFor(error)}`);
  process.exit(1);
}
