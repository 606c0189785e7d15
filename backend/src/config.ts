import { z } from 'zod';

const DEFAULT_PORT = 4000;
const MAX_PORT = 65_535;
const MIN_SECRET_LENGTH = 32;

const originSchema = z
  .url({ protocol: /^https?$/, error: 'expected comma-separated http:// or https:// origins' })
  .transform((url) => new URL(url).origin);

const dailyLimitSchema = z.coerce
  .number('expected an integer of at least 1')
  .int()
  .min(1)
  .optional();

export const serverConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected a URL such as postgres://user:password@host:5432/tawny',
  }),
  JWT_SECRET: z
    .string(`expected at least ${MIN_SECRET_LENGTH} random characters`)
    .min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z.email('expected an address such as hello@example.com'),
  PORT: z.coerce
    .number(`expected an integer from 0 to ${MAX_PORT}`)
    .int()
    .min(0)
    .max(MAX_PORT)
    .default(DEFAULT_PORT),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']))
    .default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number('expected an integer of at least 0').int().min(0).default(0),
  OWL_DAILY_LIMIT: dailyLimitSchema,
  TOPIC_DAILY_LIMIT: dailyLimitSchema,
  WEATHER_BASE_URL: z
    .url({
      protocol: /^https?$/,
      error: 'expected the http:// or https:// URL of an Open-Meteo server',
    })
    .optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(originSchema))
    .default([]),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Blank variables count as unset. Errors omit the values, which can hold passwords. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${variables[name] === undefined ? 'not set' : 'invalid'}: ${message}`;
  });
  throw new Error(problems.join('\n'));
}
