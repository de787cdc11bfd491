import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Resolves once the built server listens. If it exits first, rejects with its output. */
export async function startServerProcess(entry: string, env: Record<string, string | undefined>) {
  // Links are not followed, so that a package cannot find its neighbours in the full node_modules.
  const child = spawn(process.execPath, ['--preserve-symlinks', entry], { env });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    void exited.then((code) => reject(new Error(`Exited with ${code}:\n${output}`)));
  });

  return {
    url,
    port: new URL(url).port,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
}
