import { resolve } from 'node:path';
import * as z from 'zod';
import { DEFAULT_DATA_DIR, DEFAULT_WEB_DIR } from './paths';

const wholeNumber = z.coerce.number().int().min(0);
const folder = z.string().overwrite(path => resolve(path));

const configSchema = z.object({
  PORT: wholeNumber.max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATA_DIR: folder.default(DEFAULT_DATA_DIR),
  WEB_DIR: folder.default(DEFAULT_WEB_DIR),
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z.string().optional(),
  /** Sign-ups, and sign-ins, that one network address may try in 15 minutes. */
  AUTH_RATE_LIMIT: wholeNumber.min(1).default(100),
  /** Barcode lookups that one network address may make in a minute. */
  PRODUCT_RATE_LIMIT: wholeNumber.min(1).default(120),
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_MODEL: z.string().max(200).optional(),
  AI_API_KEY: z.string().optional(),
  /** Requests to the model that one account may make in 24 hours. */
  AI_DAILY_LIMIT: wholeNumber.min(1).default(50),
  AI_TIMEOUT_MS: wholeNumber.min(1).max(600_000).default(30_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn')
});

export type Config = z.output<typeof configSchema>;

/** Reads the settings from environment variables. An empty one counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const result = configSchema
    .refine(config => !config.AI_BASE_URL === !config.AI_MODEL, {
      error: 'AI_BASE_URL and AI_MODEL must be set together'
    })
    .safeParse(
      Object.fromEntries(Object.entries(env).filter(([, value]) => value))
    );
  if (result.success) return result.data;
  throw new Error(`Bad settings:\n${z.prettifyError(result.error)}`);
}
