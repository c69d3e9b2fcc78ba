import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Language } from '@domain/vocabulary';
import type { Site } from '../services/site';

/**
 * Who may call a route. `member` takes a bearer token; `visitor` and `editor` take the portal's cookie; `signed`
 * routes check a signature of their own.
 */
export type Access = 'guest' | 'member' | 'visitor' | 'editor' | 'signed';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on `member`, `visitor` and `editor` routes. */
    userId: string;
    readonly language: Language;
  }
}

export type Routes = FastifyPluginAsyncZod<{ site: Site }>;

export const forGuests = { access: 'guest' } as const;
export const forMembers = { access: 'member' } as const;
