import { z } from 'zod';

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address like ${example}` });
}

function number(least: number, most: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be a whole number from ${least} to ${most}`).int().min(least).max(most);
}

const schema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/shoal'),
  PUBLIC_URL: address(/^https?$/, 'https://shoal.example.com').transform((url) => new URL(url).origin),
  APP_SECRET: z.string('must have 32 characters or more').min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: number(0, 65535).default(3000),
  DATABASE_CONNECTIONS: number(2, 500).default(10),
});

/** What only the production parts need. */
const productionSchema = schema.extend({
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string('must be a sender like "Shoal <shoal@example.com>"').includes('@'),
  FILES_DIR: z.string('must name the folder for uploads'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
});

export type Settings = z.output<typeof schema>;
export type ProductionSettings = z.output<typeof productionSchema>;
type Environment = Record<string, string | undefined>;

/** A reason not to start that the operator can act on, so it is shown without a stack trace. */
export class SetupError extends Error {}

function read<S extends z.ZodType>(settings: S, environment: Environment): z.output<S> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = settings.safeParse(given);
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
  );
}

export function readSettings(environment: Environment): Settings {
  return read(schema, environment);
}

export function readProductionSettings(environment: Environment): ProductionSettings {
  return read(productionSchema, environment);
}
