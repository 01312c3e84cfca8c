import { join, resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operatorError';
import { WEB_BUILD_DIR } from './paths';

const ORIGIN_HELP = 'must be an origin without a path, such as https://stations.example.org';
const origin = z
  .url({ protocol: /^https?$/, error: ORIGIN_HELP, abort: true })
  .refine((text) => new URL(text).href === `${new URL(text).origin}/`, ORIGIN_HELP)
  .transform((text) => new URL(text).origin);
const folder = z.string().transform((path) => resolve(path));
const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const help = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(help).int(help).min(min, help).max(max, help);
};
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const environmentSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: origin.optional(),
    DATA_DIR: folder.prefault('data'),
    MEDIA_DIR: folder.optional(),
    WEB_DIR: folder.default(WEB_BUILD_DIR),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
    MAIL_FROM: z.string().optional(),
    TRUSTED_PROXIES: list.default([]),
    CORS_ORIGINS: list.pipe(z.array(origin)).default([]),
    MAP_FRAME_ORIGIN: origin.optional(),
    RATE_LIMIT_SCALE: wholeNumber(1, 1_000_000).default(1),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
    APPLE_APP_IDS: list
      .pipe(z.array(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.identifier')))
      .default([]),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: list
      .pipe(
        z.array(
          z
            .string()
            .toUpperCase()
            .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256, as AB:CD:…'),
        ),
      )
      .default([]),
  })
  .refine((env) => !env.SMTP_URL || (env.MAIL_FROM && env.PUBLIC_URL), {
    path: ['SMTP_URL'],
    error: 'needs MAIL_FROM and PUBLIC_URL as well',
  })
  .refine((env) => Boolean(env.ANDROID_PACKAGE) === env.ANDROID_CERT_FINGERPRINTS.length > 0, {
    path: ['ANDROID_PACKAGE'],
    error: 'and ANDROID_CERT_FINGERPRINTS must be set together',
  })
  .refine((env) => !env.MAP_FRAME_ORIGIN || (env.PUBLIC_URL && env.MAP_FRAME_ORIGIN !== env.PUBLIC_URL), {
    path: ['MAP_FRAME_ORIGIN'],
    error: 'needs PUBLIC_URL, and must differ from it',
  })
  .transform((env) => ({ ...env, MEDIA_DIR: env.MEDIA_DIR ?? join(env.DATA_DIR, 'media') }));

export type Config = z.infer<typeof environmentSchema>;

/** The settings of docs/server.md. An empty variable counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new OperatorError(
    parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
  );
}

/** A link into the app. Never built from a request's Host header, which a stranger chooses. */
export function publicLink(config: Config, path: string): string {
  return `${config.PUBLIC_URL ?? `http://127.0.0.1:${config.PORT}`}${path}`;
}
