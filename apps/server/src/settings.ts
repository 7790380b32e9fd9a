/** Reads the server's settings from the environment, and refuses a bad set at start. */
import { z } from 'zod';

import { aiSettings } from './ai/settings';

const required = z.string({ error: 'is required' });

const commaList = z
  .string()
  .transform(list => list.split(',').map(item => item.trim()))
  .default([]);

const appleNames = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const schema = z
  .object({
    DATABASE_URL: required.regex(
      /^postgres(ql)?:\/\//,
      'must start with postgres://',
    ),
    TOKEN_SECRET: required.min(32, 'must be at least 32 characters'),
    SMTP_URL: required.pipe(
      z.url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'must be an smtp:// or smtps:// address',
      }),
    ),
    MAIL_FROM: required.includes('@', 'must hold an e-mail address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    CORS_ORIGINS: commaList,
    TRUSTED_PROXIES: commaList,
    AUTH_CALLS_PER_HOUR: z.coerce.number().int().positive().default(1_000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .includes('BEGIN PRIVATE KEY', 'must be the text of the .p8 file')
      .optional(),
    ...aiSettings,
  })
  .refine(({ AI_URL, AI_MODEL }) => !AI_URL || AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'is required with AI_URL',
  })
  .superRefine((settings, context) => {
    const missing = appleNames.filter(name => !settings[name]);
    if (missing.length < appleNames.length) {
      for (const name of missing) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'is required with the other APPLE_ settings',
        });
      }
    }
  });

export type Settings = z.infer<typeof schema>;

/** Throws one error that names every wrong setting, and quotes no value. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const settings = schema.safeParse(Object.fromEntries(given));
  if (!settings.success) {
    const faults = settings.error.issues.map(
      ({ path, message }) => `  ${path.join('.')}: ${message}`,
    );
    throw new Error(['Check these settings:', ...faults].join('\n'));
  }
  return settings.data;
}
