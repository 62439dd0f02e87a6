import { z } from 'zod';

const MAX_PORT = 65535;
const SECRET_MESSAGE = 'must have 32 characters or more';
const SENDER_MESSAGE = 'must be a sender like "Shoal <shoal@example.com>"';

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address like ${example}` });
}

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

// A prefix length of 0 would trust every client to report its own address.
const proxyAddress = z
  .union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'));

const proxyAddresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (addresses) => addresses.every((address) => proxyAddress.safeParse(address).success),
    'must be "loopback", or a comma-separated list of IP addresses and CIDR ranges other than /0',
  );

const schema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host/shoal'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://shoal.example.com').transform(
    (url) => new URL(url).origin,
  ),
  APP_SECRET: z.string(SECRET_MESSAGE).min(32, SECRET_MESSAGE),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, MAX_PORT).default(3000),
  TRUST_PROXY: proxyAddresses.default([]),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: createIntegerSchema(1, MAX_PORT).optional(),
  DATABASE_CONNECTIONS: createIntegerSchema(2, 500).default(10),
  JOB_LEASE_SECONDS: createIntegerSchema(3, 3600).default(30),
  SHUTDOWN_SECONDS: createIntegerSchema(1, 3600).default(60),
  IMPORT_INVITATIONS_DAILY: createIntegerSchema(1, 1_000_000).default(1000),
});

/** Adds the settings that only the production parts read. */
const productionSchema = schema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string(SENDER_MESSAGE).includes('@', { error: SENDER_MESSAGE }),
  FILES_DIR: z.string('must name the directory for uploads'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must have 10 capital letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be a SHA-256 fingerprint like 14:6D:E9:…')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
});

const storageSchema = productionSchema.pick({ DATABASE_URL: true, FILES_DIR: true });

export type Settings = z.output<typeof schema>;
export type ProductionSettings = z.output<typeof productionSchema>;
export type StorageSettings = z.output<typeof storageSchema>;
type Environment = Record<string, string | undefined>;

/** A startup error that the operator can fix, so it is printed without a stack trace. */
export class SetupError extends Error {}

/** Treats a blank variable as unset. The error has one line for each invalid setting. */
function parseEnvironment<S extends z.ZodType>(settingsSchema: S, environment: Environment): z.output<S> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
  );
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(schema, environment);
}

export function readProductionSettings(environment: Environment): ProductionSettings {
  return parseEnvironment(productionSchema, environment);
}

export function readStorageSettings(environment: Environment): StorageSettings {
  return parseEnvironment(storageSchema, environment);
}
