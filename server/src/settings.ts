import { z } from 'zod';

const port = z.coerce.number().int().min(0).max(65535);
const count = z.coerce.number().int().min(1);
const commaList = z
  .string()
  .transform(text =>
    text
      .split(',')
      .map(entry => entry.trim().toLowerCase())
      .filter(Boolean),
  )
  .default([]);

const settingsSchema = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .refine(
      url => !url.includes('://') || isPostgresUrl(url),
      'must be a SQLite file’s path or start with postgres://',
    )
    .default('notice-board.sqlite'),
  FILES_FOLDER: z.string().optional(),
  FILES_QUOTA_MB: z.coerce.number().positive().default(5000),
  POLL_INTERVAL_SECONDS: z.coerce.number().min(1).default(600),
  SOURCE_REQUESTS_PER_SECOND: z.coerce.number().positive().default(20),
  SOURCE_TIMEOUT_SECONDS: z.coerce.number().positive().max(600).default(15),
  ALLOW_PRIVATE_SOURCES: z.stringbool().default(false),
  ROBOTS_EXEMPT_HOSTS: commaList,
  TRUSTED_PROXIES: commaList.default(['loopback']),
  DEVICE_REQUESTS_PER_MINUTE: count.default(1200),
  REGISTRATIONS_PER_ADDRESS_PER_HOUR: count.default(20_000),
  MAX_HELD_REQUESTS: count.default(100_000),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export function isPostgresUrl(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url);
}

/** An empty variable counts as unset, as service files often leave them. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
