import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expoEnvironment } from './expoEnvironment';

interface AppServerOptions {
  host: string;
  port: number;
  apiUrl: string;
}

async function checkPortIsFree(host: string, port: number) {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} is taken. Stop what is using it, or set APP_PORT.`, { cause });
  });
  await once(probe.close(), 'close');
}

/** Bundles the app once, so that the address works the moment it is printed. */
async function warmUp(url: string): Promise<void> {
  const page = await fetch(url).catch(() => null);
  if (!page) return pause(300).then(() => warmUp(url));
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(new URL(script, url))).arrayBuffer();
}

/** Runs Expo's dev server on the dev entry, for as long as this process lives. */
export async function startAppServer({ host, port, apiUrl }: AppServerOptions): Promise<{ url: string }> {
  await checkPortIsFree(host, port);
  const onLoopback = host === '127.0.0.1';
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    // Without the first flag "localhost" can mean ::1 alone.
    [
      '--dns-result-order=ipv4first',
      cli,
      'start',
      '--port',
      String(port),
      onLoopback ? '--localhost' : '--lan',
    ],
    {
      cwd: join(import.meta.dirname, '..'),
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => process.exit(code));
  const url = `http://${onLoopback ? 'localhost' : host}:${port}`;
  await warmUp(url);
  return { url };
}
