import { connectStores } from './billing/stores';
import type { Services } from './context';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings, settingsSchema } from './settings';

export function createProductionServices(environment: NodeJS.ProcessEnv): Services {
  const { SMTP_URL, MAIL_FROM, ...settings } = readSettings(settingsSchema, environment);
  return {
    settings,
    clock: Date,
    mailer: createSmtpMailer(SMTP_URL, MAIL_FROM),
    stores: connectStores(environment),
  };
}
