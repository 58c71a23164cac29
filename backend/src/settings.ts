import * as z from 'zod';

/** Takes a URL's host name or a socket's address. */
export const isLoopback = (host: string) =>
  /^(localhost|\[::1]|::1|(::ffff:)?127(\.\d+){3})$/.test(host);

/** Whatever goes to another machine must be encrypted. */
export const needsTls = (url: string) => !isLoopback(new URL(url).hostname);

const encryptedUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (url) => url.startsWith('https:') || !needsTls(url),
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

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const count = z.coerce.number('must be a number').int().min(1);

// A range of /0 would let every caller choose the address that they are counted under.
const proxy = z
  .string()
  .refine(
    (text) =>
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success &&
      !text.endsWith('/0'),
    'must list addresses or ranges, such as 10.0.0.0/24',
  );

/** How the API treats its callers. Each has a default. */
export const httpSettings = z.object({
  TRUSTED_PROXIES: listOf(proxy).default(['127.0.0.0/8', '::1']),
  CORS_ORIGINS: listOf(encryptedUrl.transform((url) => new URL(url).origin)).default([]),
  RATE_LIMIT_PER_DEVICE: count.default(600),
  RATE_LIMIT_PER_ADDRESS: count.default(60_000),
  ACCESS_LOG: z.stringbool('must be true or false').default(false),
});

export type HttpSettings = Omit<z.output<typeof httpSettings>, 'CORS_ORIGINS'> & {
  CORS_ORIGINS: (string | RegExp)[];
};

export const databaseSettings = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

export const serverSettings = databaseSettings.extend({
  ...httpSettings.shape,
  DATABASE_CONNECTIONS: count.default(10),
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

/** Names every setting that is missing or wrong, and never repeats a value: they are secrets. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path: [name], message }) =>
    String(name) in given ? `${String(name)}: ${message}` : `${String(name)} is not set`,
  );
  throw new Error(faults.join('\n'));
}
