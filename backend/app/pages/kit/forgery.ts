import type { FastifyInstance } from 'fastify';
import { Refusal } from '../../core/refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a post that carries its own proof and that no cookie affects. */
    takesAnyOrigin?: boolean;
  }
}

const forged = () =>
  new Refusal(403, 'forged', {
    ja: 'このサイトのページから送信してください',
    en: "Send this form from this site's own page",
  });

/**
 * Browsers name the origin of every post and no page can change it, so a post from another site is refused without
 * any token. A post that acts on a cookie must name its origin.
 */
export function refuseForgedPosts(server: FastifyInstance, publicUrl: string): void {
  server.addHook('onRequest', async ({ method, headers: { origin, host }, protocol, routeOptions }) => {
    const { access, takesAnyOrigin } = routeOptions.config;
    if (method !== 'POST' || takesAnyOrigin || (origin === undefined && access === 'guest')) return;
    if (origin !== publicUrl && origin !== `${protocol}://${host}`) throw forged();
  });
}
