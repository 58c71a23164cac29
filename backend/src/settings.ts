import * as z from 'zod';

const isLoopback = ({ hostname }: URL) =>
  hostname === 'localhost' || hostname === '[::1]' || /^127(\.\d+){3}$/.test(hostname);

const encryptedUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (url) => url.startsWith('https:') || isLoopback(new URL(url)),
    'must use https, unless it is on this machine',
  );

/** An address that paths are added to. */
const baseUrl = encryptedUrl.transform((url) => url.replace(/\/$/, ''));

const jsonOf = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((text: string, check) => {
    try {
      return JSON.parse(text) as unknown;
    } catch {
      check.addIssue('must be JSON');
    }
  }, schema);

export const databaseSettings = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

export const serverSettings = databaseSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: baseUrl,
  APP_SECRET: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SMS_URL: encryptedUrl,
  SMS_DLT_ENTITY_ID: z.string().optional(),
  SMS_DLT_TEMPLATE_IDS: jsonOf(z.record(z.string(), z.string())).default({}),
  PAYMENTS_URL: baseUrl,
  PAYMENTS_API_KEY: z.string(),
  PAYMENTS_WEBHOOK_SECRET: z.string(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

/** Mail to another machine must be encrypted, by `smtps` or by STARTTLS. */
export const needsTls = (url: string) => !isLoopback(new URL(url));

export class SettingsError extends Error {}

/** Names every setting that is missing or wrong, and never repeats a value: they are secrets. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path: [name], message }) =>
    String(name) in given ? `${String(name)}: ${message}` : `${String(name)} is not set`,
  );
  throw new SettingsError(faults.join('\n'));
}
