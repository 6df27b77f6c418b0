import { z } from 'zod';

/** A PKCS #8 key in PEM format. Its line breaks can be written as `\n`. */
export const privateKeySchema = z
  .string()
  .startsWith('-----BEGIN PRIVATE KEY-----')
  .transform((key) => key.replaceAll('\\n', '\n'));

export const commaSeparatedSchema = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()));

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});

export const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SECRET_KEY: z.string().min(32),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: commaSeparatedSchema.pipe(z.array(proxySchema)).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** A start-up failure that the operator can correct. It is printed without a stack trace. */
export class ConfigError extends Error {
  constructor(summary: string, details: string[]) {
    super([`${summary} (see .env.example):`, ...details].join('\n  '));
  }
}

/** Parses `environment`, treating empty variables as unset. The error names variables, never their values. */
export function parseConfig<TConfig>(schema: z.ZodType<TConfig>, environment: NodeJS.ProcessEnv): TConfig {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
    { error: ({ input }) => (input === undefined ? 'Required' : undefined) },
  );
  if (result.success) return result.data;
  const details = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError('Invalid configuration', details);
}
