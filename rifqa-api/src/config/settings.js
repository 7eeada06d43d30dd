import { z } from 'zod';

/** A start-up failure that the operator can fix. Commands print its message without a stack. */
export class SetupError extends Error {}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set to a postgres:// URL')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  APP_SECRET: z
    .string('must be set to a secret of at least 32 characters')
    .min(32, 'must have at least 32 characters'),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or host name')
    .default('0.0.0.0'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must contain an email address').optional(),
  TRUST_PROXY: z
    .string()
    .regex(/^(\d|off|false)$/, 'must be "off" or the number of proxies in front of the server')
    .default('off'),
});

function parseEnvironment(schema, environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'),
  );
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readSettings(environment) {
  const values = parseEnvironment(settingsSchema, environment);
  const mailDomain = values.PUBLIC_URL ? new URL(values.PUBLIC_URL).hostname : 'localhost';
  return {
    databaseUrl: values.DATABASE_URL,
    appSecret: values.APP_SECRET,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? `Rifqa <no-reply@${mailDomain}>`,
    trustProxy: Number(values.TRUST_PROXY) || false,
  };
}
