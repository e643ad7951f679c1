import { homedir } from 'node:os';
import { join } from 'node:path';
import { ACCOUNT_MAX_RECORDS } from '@cube-timer/shared/contract';
import { z } from 'zod';

function wholeNumber(min: number, max: number, fallback: number): z.ZodDefault<z.ZodType<number>> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error).default(fallback);
}

const limit = (fallback: number): z.ZodDefault<z.ZodType<number>> =>
  wholeNumber(1, 1_000_000_000, fallback);

function listOf(item: z.ZodType<string, string>, error: string): z.ZodType<string[] | undefined> {
  return z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .refine((parts) => parts.every((part) => item.safeParse(part).success), error)
    .optional();
}

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535, 8080).describe('The port; 0 picks a free one'),
  HOST: z.string().default('localhost').describe('The address to listen on; 0.0.0.0 for all'),
  DATA_DIR: z
    .string()
    .default(join(homedir(), '.voice-cube-timer'))
    .describe('The folder for the SQLite database'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional()
    .describe('A PostgreSQL database, in place of SQLite'),
  TRUST_PROXY: listOf(
    proxySchema,
    'must be addresses, CIDR ranges, loopback, linklocal or uniquelocal, with commas between',
  ).describe('The proxies whose X-Forwarded-For is believed, such as loopback'),
  CORS_ORIGINS: listOf(
    z.string().regex(/^https?:\/\/[^/\s]+$/),
    'must be origins such as https://cube.example.org, with commas between',
  ).describe('The other web origins that may call the API; any, if unset'),
  SIGNUPS: z
    .enum(['open', 'closed'], 'must be open or closed')
    .default('open')
    .describe('closed refuses new accounts'),
  MAX_RECORDS: limit(ACCOUNT_MAX_RECORDS).describe('Records in one account'),
  MAX_MEGABYTES: limit(400).describe('The size of one account’s records'),
  AUTH_PER_MINUTE: limit(60).describe('Sign-ups, sign-ins and deletions from one address'),
  ADDRESS_PER_MINUTE: limit(6000).describe('Other API requests from one address'),
  ACCOUNT_PER_MINUTE: limit(1200).describe('Requests by one signed-in account'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('error')
    .describe('info logs every request, with its address'),
});

export type ServerSettings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names the setting, but not its value, which may be secret. */
export function readSettings(env: Environment): ServerSettings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new Error(`${String(path[0])} ${message}.`);
}

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

export function describeSettings(): string {
  return Object.entries(settingsSchema.shape)
    .map(([name, schema]) => {
      const fallback = schema.parse(undefined);
      const note = fallback === undefined ? '' : ` (default: ${fallback})`;
      return `  ${name.padEnd(20)}${schema.description}${note}`;
    })
    .join('\n');
}
