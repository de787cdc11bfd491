import { expoEnvironment } from '@rackmates/dev/server/expoEnvironment';
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

/** Runs `expo export` in `projectDirectory`. Metro's default on a two-core machine is a single worker. */
export function runExpoExport(projectDirectory: string, args: string[], environment = {}) {
  const workerCount = Math.min(4, availableParallelism());
  return promisify(execFile)('npx', ['expo', 'export', '--max-workers', String(workerCount), ...args], {
    cwd: projectDirectory,
    env: { ...expoEnvironment, ...environment },
  });
}
