import { execFile } from 'node:child_process';
import { cp, mkdir, symlink } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const npm = (...args: string[]) => promisify(execFile)('npm', args, { cwd: ROOT });

/** Builds the server into a folder where only its production dependencies can be found, and gives its entry. */
export async function installRelease(folder: string): Promise<string> {
  const [listing] = await Promise.all([
    npm('ls', '--workspace=server', '--omit=dev', '--all', '--parseable'),
    npm('run', 'build', '--workspace=server', '--', join(folder, 'server/dist')),
  ]);
  for (const path of ['server/package.json', 'server/migrations']) {
    await cp(join(ROOT, path), join(folder, path), { recursive: true });
  }
  const isOutermost = (path: string) =>
    path.split(sep).filter((part) => part === 'node_modules').length === 1;
  const packages = listing.stdout
    .trim()
    .split('\n')
    .map((path) => relative(ROOT, path));
  for (const path of packages.filter((one) => isOutermost(one) && !one.includes('@rackmates'))) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await symlink(join(ROOT, path), join(folder, path));
  }
  return join(folder, 'server/dist/main.js');
}
