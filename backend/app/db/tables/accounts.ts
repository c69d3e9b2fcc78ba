// The sign-in library reads and writes these by their property names, with its times as Date objects.
import { boolean, index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '@domain/vocabulary';
import { instant } from './columns';

const moment = () => timestamp({ withTimezone: true });

const recordColumns = () => ({
  id: text().primaryKey(),
  createdAt: moment().notNull().defaultNow(),
  updatedAt: moment().notNull().defaultNow(),
});

export const users = pgTable('users', {
  ...recordColumns(),
  name: text().notNull(),
  /** In lower case. */
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  isEditor: boolean().notNull().default(false),
  /** The one that the app last asked for. Mail is written in it. */
  language: text({ enum: LANGUAGES }),
});

const owner = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const credentials = pgTable(
  'credentials',
  {
    ...recordColumns(),
    userId: owner(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    /** A scrypt hash. */
    password: text(),
  },
  (table) => [index().on(table.userId)],
);

/** Sign-ins at the portal's own pages. */
export const portalSessions = pgTable(
  'portal_sessions',
  {
    ...recordColumns(),
    userId: owner(),
    token: text().notNull().unique(),
    expiresAt: moment().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
);

export const authorizationCodes = pgTable(
  'authorization_codes',
  {
    ...recordColumns(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.identifier)],
);

export const oauthClients = pgTable('oauth_clients', {
  id: text().primaryKey(),
  clientId: text().notNull().unique(),
  tokenEndpointAuthMethod: text().notNull(),
  skipConsent: boolean().notNull(),
});

const tokenColumns = () => ({
  id: text().primaryKey(),
  /** Its SHA-256. */
  token: text().notNull().unique(),
  userId: owner(),
  clientId: text().notNull(),
  sessionId: text(),
  /** The sign-in that it descends from. */
  authorizationCodeId: text(),
  scopes: text().array().notNull(),
  createdAt: moment().notNull().defaultNow(),
  expiresAt: moment().notNull(),
  revoked: moment(),
});

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    ...tokenColumns(),
    authTime: moment(),
    rotatedAt: moment(),
    rotationReplayResponse: text(),
    rotationReplayExpiresAt: moment(),
  },
  (table) => [index().on(table.userId), index().on(table.authorizationCodeId)],
);

export const accessTokens = pgTable(
  'access_tokens',
  { ...tokenColumns(), refreshId: text().references(() => refreshTokens.id, { onDelete: 'cascade' }) },
  (table) => [index().on(table.userId), index().on(table.refreshId), index().on(table.authorizationCodeId)],
);

/** One-time links, which prove that their holder reads the member's mail. */
export const accountLinks = pgTable(
  'account_links',
  {
    tokenHash: text().primaryKey(),
    purpose: text({ enum: ['verify', 'set-password'] }).notNull(),
    userId: owner(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Counts of sign-ins and mails for each address, shared by all server processes. */
export const attempts = pgTable(
  'attempts',
  {
    emailHash: text().notNull(),
    activity: text().notNull(),
    count: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.activity] })],
);

/** The random ids alone, so that a member's other devices can tell a deleted account from an expired session. */
export const deletedAccounts = pgTable('deleted_accounts', { id: text().primaryKey() });
