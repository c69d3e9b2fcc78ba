import path from 'node:path';
import { z } from 'zod';

/** A fault in how a command was called or set up. It is printed as it is, without a stack. */
export class OperatorError extends Error {}

const webAddress = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: webAddress.transform((url) => new URL(url).origin).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  PORTAL_SECRET: z.string().min(16).optional(),
  TRUST_PROXY: z.stringbool().default(false),
  ARTICLE_FEED_URL: webAddress.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'Expected ten capitals and digits')
    .optional(),
  ANDROID_FINGERPRINTS: z
    .string()
    .toUpperCase()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'Expected a SHA-256, as AB:CD:…')))
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export interface Settings {
  /** The demo and the stand-in have test payments and print their mail. The real service has neither. */
  isDemo: boolean;
  port: number;
  host: string;
  /** The embedded database's folder; null keeps it in memory. */
  dataDir: string | null;
  databaseUrl?: string;
  /** The origin at which people reach the site. */
  publicUrl: string;
  smtpUrl?: string;
  mailFrom?: string;
  portalSecret?: string;
  trustProxy: boolean;
  articleFeedUrl?: string;
  /** These let the site's links open the installed app. */
  appleTeamId?: string;
  androidFingerprints?: string[];
  logLevel: string;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) {
    throw new OperatorError(
      error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
    );
  }
  return {
    isDemo: false,
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL ?? `http://127.0.0.1:${env.PORT}`,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    portalSecret: env.PORTAL_SECRET,
    trustProxy: env.TRUST_PROXY,
    articleFeedUrl: env.ARTICLE_FEED_URL,
    appleTeamId: env.APPLE_TEAM_ID,
    androidFingerprints: env.ANDROID_FINGERPRINTS,
    logLevel: env.LOG_LEVEL,
  };
}
