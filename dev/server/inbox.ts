import { defineRoutes } from '@rackmates/core/api/contract';
import { emailSchema } from '@rackmates/core/auth/contract';
import type { Feature } from '@rackmates/server/feature';
import { notFound } from '@rackmates/server/http/Refused';
import type { Mail, Mailer } from '@rackmates/server/mail/mailer';
import { z } from 'zod';
import { codeIn } from './mailedCode';

export interface Inbox extends Mailer {
  /** The newest mail to an address, or to anyone. */
  newest: (to?: string) => Mail | undefined;
  /** The sign-in code in the newest mail to an address. */
  codeFor: (to: string) => string;
}

export function createInbox(onMail?: (mail: Mail) => void): Inbox {
  const mails: Mail[] = [];
  const newest = (to?: string) => mails.findLast((mail) => !to || mail.to === to.toLowerCase());
  return {
    newest,
    codeFor: (to) => codeIn(newest(to)?.text),
    send(mail) {
      mails.push(mail);
      onMail?.(mail);
      return Promise.resolve();
    },
  };
}

const { newestMail } = defineRoutes({
  newestMail: {
    method: 'GET',
    url: '/dev/inbox',
    summary: 'Read the newest mail to an address, or to anyone',
    access: 'public',
    query: z.object({ to: emailSchema.optional() }),
    reply: z.object({ to: z.string().optional(), subject: z.string(), text: z.string() }).nullable(),
  },
});

export const inboxFeature = (inbox: Inbox): Feature => ({
  routes(serve) {
    serve(newestMail, ({ query }) => {
      const mail = inbox.newest(query.to);
      if (!query.to) return mail ?? null;
      if (!mail) throw notFound('No mail has arrived yet.');
      return { subject: mail.subject, text: mail.text };
    });
  },
});
