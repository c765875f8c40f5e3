import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });
const webAddress = (example: string) =>
  url(/^https?$/, example).overwrite((value) => value.replace(/\/+$/, ''));
const folder = z.string().overwrite((path) => resolve(path));
const onOrOff = z.stringbool({ error: 'must be on or off' });
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const Settings = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65535).default(3000),
    PUBLIC_URL: webAddress('https://market.example.org').optional(),
    TRUST_PROXY: z.string().optional(),
    DATA_DIR: folder.prefault('.data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/name')
      .optional(),
    S3_URL: url(/^https?$/, 'https://KEY:SECRET@host/bucket').optional(),
    MODEL_DIR: folder.prefault(envPaths('neighborhood-marketplace', { suffix: '' }).cache),
    MODEL_THREADS: wholeNumber(1, 256).optional(),
    LARGE_MODEL: onOrOff.default(true),
    AI_BASE_URL: webAddress('http://127.0.0.1:8080/v1').optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host:465').optional(),
    MAIL_FROM: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    METRICS_TOKEN: z.string().optional(),
    SITE_NOTICE: z.string().optional(),
    RATE_LIMIT_FACTOR: z.coerce.number('must be a number').positive('must be above zero').default(1),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
      .default('info'),
  })
  .refine((given) => !given.AI_BASE_URL === !given.AI_MODEL, {
    path: ['AI_BASE_URL'],
    error: 'and AI_MODEL must be set together',
  })
  .refine((given) => !given.SMTP_URL || given.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set with SMTP_URL',
  });

export type Settings = z.infer<typeof Settings> & { PUBLIC_URL: string };

/** A fault that the operator can mend, shown as one line without a stack. */
export class OperatorError extends Error {}

export function localAddress(host: string, port: number) {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = Settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
  return { ...data, PUBLIC_URL: data.PUBLIC_URL ?? localAddress(data.HOST, data.PORT) };
}
