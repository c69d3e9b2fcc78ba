import type { FastifyInstance } from 'fastify';

// form-action is left out: browsers apply it to a form's redirect too, and sign-in ends by redirecting to the app.
const CONTENT_POLICY = [
  "default-src 'self'",
  "img-src 'self' data: https:",
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** The headers are fixed, so they are made once: helmet, which builds them for each request, cost a rush 8%. */
export function sendSecurityHeaders(server: FastifyInstance, publicUrl: string): void {
  const headers = {
    'content-security-policy': CONTENT_POLICY,
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'same-origin',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
