import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const list = z
  .string()
  .transform((text) => text.split(',').map((part) => part.trim()))
  .default([]);
const count = z.coerce.number().int().positive();
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges');

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  CODE_SECRET: z.string().min(32, 'must have at least 32 characters'),
  MEDIA_DIR: z.string(),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.string().check(z.email('must be an email address')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXIES: list.pipe(z.array(proxyAddress)),
  CORS_ORIGINS: list,
  DATABASE_POOL_SIZE: count.min(2).default(10),
  REQUESTS_PER_MINUTE: count.default(1200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** What a running server reads. How mail leaves is the entry point's business. */
export type Settings = Omit<z.infer<typeof settingsSchema>, 'SMTP_URL' | 'MAIL_FROM'>;

/** Throws one error that names every missing or wrong setting, and never its value. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is missing' : 'is not valid'),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new Error(['Check these settings (see docs/server.md):', ...faults].join('\n'));
}
