import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { StartupError } from './StartupError';

const DATA_DIRECTORY = fileURLToPath(new URL('../../.data', import.meta.url));

const portSchema = z.coerce.number().int().min(0).max(65_535);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string({ error: 'must be set, as in postgres://user:password@host:5432/katori' })
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    TRUSTED_PROXIES: z
      .string()
      .transform(text => text.split(',').map(address => address.trim()))
      .pipe(
        z.array(
          z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
            error: 'must list IP addresses or CIDR ranges',
          }),
        ),
      )
      .default([]),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
    MODEL_DIRECTORY: z.string().default(path.join(DATA_DIRECTORY, 'models')),
    PHOTO_WORKER_COUNT: z.coerce.number().int().min(1).default(1),
    SPEECH_WORKER_COUNT: z.coerce.number().int().min(1).default(1),
    PHOTO_DIRECTORY: z.string().default(path.join(DATA_DIRECTORY, 'photos')),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(variables => variables.SMTP_URL === undefined || variables.MAIL_FROM !== undefined, {
    path: ['MAIL_FROM'],
    error: 'must be set together with SMTP_URL',
  });

export type Config = z.infer<typeof environmentSchema>;

/** Validates `environment`. An empty variable counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new StartupError(['Invalid configuration.', ...problems].join('\n  '));
  }
  return result.data;
}
