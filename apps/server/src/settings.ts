import { statSync } from 'node:fs';
import { z } from 'zod';

/** A mistake by the operator. Its message names the setting. */
export class SettingsError extends Error {}

function exists(kind: 'isFile' | 'isDirectory'): (path: string) => boolean {
  return (path) => statSync(path, { throwIfNoEntry: false })?.[kind]() ?? false;
}

export const KEY_FORMAT = /^[0-9a-f]{64}$/i;

const portRule = 'must be a whole number from 0 to 65535';
const isOrigin = (value: string): boolean =>
  /^https?:/.test(value) && URL.canParse(value) && new URL(value).origin === value;
const origin = z
  .string()
  .refine(isOrigin, 'must hold origins such as https://rides.example.com, with no path');

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, portRule)
    .transform(Number)
    .refine((port) => port <= 65535, portRule)
    .default('8787'),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://')
    .optional(),
  WEATHER_DIR: z.string().refine(exists('isDirectory'), 'must be a folder that exists').optional(),
  WEATHER_FIXTURE: z.string().refine(exists('isFile'), 'must be a file that exists').optional(),
  BILLING: z.literal('local', { errorMap: () => ({ message: 'can only be "local"' }) }).optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(origin))
    .optional(),
  TRUST_PROXY: z.enum(['true', 'false'], { message: 'must be true or false' }).default('false'),
  PUBLIC_URL: z
    .string()
    .transform((url) => url.replace(/\/$/, ''))
    .refine(isOrigin, 'must be an origin such as https://rides.example.com, with no path')
    .optional(),
  SECRET_KEY: z
    .string()
    .regex(KEY_FORMAT, 'must be 64 hex digits, as from `openssl rand -hex 32`')
    .optional(),
});

export interface Settings extends z.infer<typeof environmentSchema> {
  demo: boolean;
}

export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment, demo: boolean): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  // The demo's free Pro and made-up athletes stay out of a real server's database.
  const parsed = environmentSchema.safeParse({ ...(demo && { DATA_DIR: 'data/demo' }), ...given });
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => `${path[0]} ${message}.`);
    throw new SettingsError(problems.join('\n'));
  }
  const settings = parsed.data;
  if (settings.WEATHER_DIR && settings.WEATHER_FIXTURE) {
    throw new SettingsError('Set WEATHER_DIR or WEATHER_FIXTURE, not both.');
  }
  // The demo gives Pro away and has no rate limits, so it never listens beyond this machine.
  return demo ? { ...settings, demo, HOST: '127.0.0.1', BILLING: 'local' } : { ...settings, demo };
}
