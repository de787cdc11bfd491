import { randomBytes } from 'node:crypto';
import { settingsSchema, type Settings } from '@rackmates/server/settings';

// One for the process, so that servers which share a database here accept each other's codes.
const CODE_SECRET = randomBytes(32).toString('hex');

export const devSettings = (databaseUrl: string, mediaDir: string): Settings =>
  settingsSchema.omit({ SMTP_URL: true, MAIL_FROM: true }).parse({
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    CODE_SECRET,
    OPERATOR_NAME: 'Rackmates',
    OPERATOR_EMAIL: 'operator@example.com',
    CORS_ORIGINS: '*',
    LOG_LEVEL: 'error',
  });
