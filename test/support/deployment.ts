import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codeIn } from '@rackmates/dev/server/mailedCode';
import { signUpByCode, type NewLifter } from '@rackmates/dev/server/signUp';
import { installRelease } from './installRelease';
import { startMailServer } from './mailServer';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';

export type Deployment = Awaited<ReturnType<typeof deploy>>;

/** What an operator has: the production build, an empty database, a media folder and an SMTP server. */
export async function deploy() {
  const folder = await mkdtemp(join(tmpdir(), 'rackmates-release-'));
  const [entry, mail, database] = await Promise.all([
    installRelease(folder),
    startMailServer(),
    createTestDatabase('template0'),
  ]);
  const settings = {
    DATABASE_URL: database.url,
    PGPASSWORD: process.env.PGPASSWORD,
    SMTP_URL: mail.url,
    MAIL_FROM: 'Rackmates <codes@example.com>',
    CODE_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: join(folder, 'media'),
    OPERATOR_NAME: 'Example Gyms',
    OPERATOR_EMAIL: 'operator@example.com',
    PORT: '0',
  };
  const started: ServerProcess[] = [];
  const codeFor = (email: string) =>
    codeIn(mail.received.findLast(({ to }) => to === email)?.raw.match(/^Subject: .*/m)?.[0]);

  return {
    folder,
    settings,
    mail,
    async start(overrides: Record<string, string | undefined> = {}) {
      const server = await startServerProcess(entry, { ...settings, ...overrides });
      started.push(server);
      return server;
    },
    signUp: (server: ServerProcess, lifter?: NewLifter) => signUpByCode(server.url, codeFor, lifter),
    async close() {
      await Promise.all(started.map((server) => server.stop('SIGKILL')));
      await Promise.all([mail.close(), database.drop(), rm(folder, { recursive: true })]);
    },
  };
}
