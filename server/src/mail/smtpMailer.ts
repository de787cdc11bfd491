import { SECOND } from '@rackmates/core/time/spans';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// A lifter is waiting, and the app gives up after 20 seconds.
const TIMEOUTS = { connectionTimeout: 5 * SECOND, greetingTimeout: 5 * SECOND, socketTimeout: 10 * SECOND };

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
